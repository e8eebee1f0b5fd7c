import { AMOUNT_MAX, COUNT_MAX, RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import type { Item, ItemKind } from '../../types/diary';

export const SCALE_MAX: Record<ItemKind, number> = {
  emotion: RATING_MAX,
  urge: RATING_MAX,
  target: COUNT_MAX,
  skill: USEFULNESS_MAX,
  amount: AMOUNT_MAX,
  medication: 0,
};

/** No two active items of a kind share this key in any diary, whichever release wrote it. */
export function labelKey(label: string): string {
  return label.normalize('NFC').toLowerCase();
}

export function activeItems(items: Item[], kind: ItemKind): Item[] {
  return items.filter((item) => item.kind === kind && !item.archived);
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
