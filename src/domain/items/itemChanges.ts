import { ITEMS_MAX } from '../../lib/limits';
import { moveOneStep, type Direction } from '../../lib/lists';
import { Refusal } from '../../lib/refusal';
import { formatNumber } from '../../lib/text';
import type { Day, Item } from '../../types/diary';
import { activeItems } from './itemRules';
import { KIND_WORDS } from './itemWording';
import { labelAsSeen, labelProblem, namesakeOf } from './labelRules';

// Each change gives the rows to write, or throws a Refusal.

export const NO_ROOM = `A diary holds up to ${formatNumber(ITEMS_MAX)} items, archived ones included. Rename or unarchive one instead.`;

function wellNamed(item: Item, items: Item[]): Item {
  const problem = labelProblem(item, items);
  if (problem) throw new Refusal(problem);
  return item;
}

function admitted(item: Item, items: Item[]): Item {
  if (items.length >= ITEMS_MAX) throw new Refusal(NO_ROOM);
  return wellNamed(item, items);
}

export function added(item: Item, items: Item[]): Item[] {
  return [admitted(item, items)];
}

export function renamed(item: Item, items: Item[], label: string): Item[] {
  return [wellNamed({ ...item, label }, items)];
}

export function archived(item: Item, today: Day): Item[] {
  return [{ ...item, archived: true, archivedOn: today }];
}

/** The new item is custom only if the old one was, so that a replacement never counts as an add. */
export function replaced(
  item: Item,
  items: Item[],
  fields: Pick<Item, 'id' | 'label' | 'createdAt'>,
  today: Day,
): Item[] {
  if (labelAsSeen(fields.label) === labelAsSeen(item.label))
    throw new Refusal(`Enter the name of what takes the place of “${item.label}”.`);
  const replacement = admitted({ ...item, ...fields, replacesItemId: item.id }, items);
  return items
    .filter((other) => other.kind === item.kind)
    .flatMap((other) => (other.id === item.id ? [...archived(item, today), replacement] : other))
    .map((other, sortOrder) => ({ ...other, sortOrder }));
}

/** What replaced `item`, then what replaced that, and so on. */
function successorsOf(item: Item, items: Item[]): Item[] {
  const others = items.filter((other) => other.id !== item.id);
  const next = others.find((other) => other.replacesItemId === item.id);
  return next ? [next, ...successorsOf(next, others)] : [];
}

/** It takes its own place again, so whatever replaced it becomes a custom item in its own right. */
export function unarchived(item: Item, items: Item[], keyOf = labelAsSeen): Item[] {
  if (namesakeOf(item, items, keyOf)) {
    const noun = KIND_WORDS[item.kind].one;
    throw new Refusal(`Another ${noun} on your card has this name. Rename or archive it first.`);
  }
  const successors = successorsOf(item, items).map((other) => ({
    ...other,
    isCustom: true,
    replacesItemId: other.replacesItemId === item.id ? null : other.replacesItemId,
  }));
  return [{ ...item, archived: false, archivedOn: null }, ...successors];
}

/** Whether the card has one more custom item once `item` is on it. */
export function addsCustomItem(item: Item, items: Item[]): boolean {
  return item.isCustom || successorsOf(item, items).some((one) => !one.archived && !one.isCustom);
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
