import { AMOUNT_MAX, COUNT_MAX, LABEL_MAX, RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import { moveOneStep, type Direction } from '../../lib/lists';
import { lengthProblem, storableText } from '../../lib/text';
import type { Item, ItemKind } from '../../types/diary';
import { KIND_WORDS } from './itemWording';

export const SCALE_MAX: Record<ItemKind, number> = {
  emotion: RATING_MAX,
  urge: RATING_MAX,
  target: COUNT_MAX,
  skill: USEFULNESS_MAX,
  amount: AMOUNT_MAX,
  medication: 0,
};

export function tidyLabel(text: string): string {
  return storableText(text).trim();
}

/** Two labels with the same key count as the same label. */
export function labelKey(label: string): string {
  return label.normalize('NFC').toLowerCase();
}

export function activeItems(items: Item[], kind: ItemKind): Item[] {
  return items.filter((item) => item.kind === kind && !item.archived);
}

/** Why `item` cannot stand among the active items, or null. */
export function labelProblem(item: Item, items: Item[]): string | null {
  if (item.label === '') return 'Enter a name.';
  const isTaken = activeItems(items, item.kind).some(
    (other) => other.id !== item.id && labelKey(other.label) === labelKey(item.label),
  );
  if (isTaken) return `Another ${KIND_WORDS[item.kind].one} already has this name.`;
  return lengthProblem('The name', item.label, LABEL_MAX);
}

export function newItem(
  fields: Pick<Item, 'id' | 'kind' | 'label' | 'createdAt' | 'skillModule' | 'isCustom'>,
  items: Item[],
): Item {
  const orders = items.filter((item) => item.kind === fields.kind).map((item) => item.sortOrder);
  const sortOrder = Math.max(-1, ...orders) + 1;
  return {
    ...fields,
    scaleMax: SCALE_MAX[fields.kind],
    archived: false,
    archivedOn: null,
    replacesItemId: null,
    sortOrder,
  };
}

/** Items move among their own kind; skills within their module, as the card groups them. */
function neighboursOf(item: Item, items: Item[]): Item[] {
  return activeItems(items, item.kind).filter((other) => other.skillModule === item.skillModule);
}

/** The whole kind, renumbered, with `item` one step further. Archived items keep their places. */
export function reordered(item: Item, items: Item[], direction: Direction): Item[] {
  const neighbours = neighboursOf(item, items);
  const moved = moveOneStep(neighbours, neighbours.indexOf(item), direction);
  return items
    .filter((other) => other.kind === item.kind)
    .map((other, sortOrder) => ({ ...(moved[neighbours.indexOf(other)] ?? other), sortOrder }));
}
