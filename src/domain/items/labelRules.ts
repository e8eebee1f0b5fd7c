import { LABEL_MAX } from '../../lib/limits';
import { lengthProblem } from '../../lib/text';
import type { Item } from '../../types/diary';
import { activeItems, labelKey } from './itemRules';
import { KIND_WORDS } from './itemWording';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** With control characters and the blank Braille cell, which show as a space at most. */
const SPACES = /[\s\p{Cc}\u2800]+/gu;

/** Labels that a reader cannot tell apart give the same text. One with nothing visible gives none. */
export function labelAsSeen(label: string): string {
  return labelKey(label.replace(INVISIBLE, '').replace(SPACES, ' ').trim());
}

/** The other active item of its kind whose label reads the same, if there is one. */
export function namesakeOf(item: Item, items: Item[], keyOf = labelAsSeen): Item | undefined {
  const key = keyOf(item.label);
  return activeItems(items, item.kind).find(
    (other) => other.id !== item.id && keyOf(other.label) === key,
  );
}

/** Why a typed name cannot be `item`'s, or null. */
export function labelProblem(item: Item, items: Item[]): string | null {
  if (labelAsSeen(item.label) === '') return 'Enter a name.';
  const namesake = namesakeOf(item, items);
  if (namesake) return `Another ${KIND_WORDS[item.kind].one} is already named “${namesake.label}”.`;
  return lengthProblem('The name', item.label, LABEL_MAX);
}
