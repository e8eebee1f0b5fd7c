import { groupBy } from '../../lib/lists';
import type { DiaryTables, Item } from '../../types/diary';
import { fitsKind } from '../card/answerRules';
import { labelKey, SCALE_MAX } from '../items/itemRules';
import { damagedRow } from './backupRefusals';

/** A rule that a row must meet, and what to say of a row that does not. */
type Rule<Row> = [holds: (row: Row) => boolean, otherwise: string];

function unique<Row>(keyOf: (row: Row) => string, what: string): Rule<Row> {
  const seen = new Set<string>();
  return [(row) => seen.size < seen.add(keyOf(row)).size, `repeats the ${what} of an earlier one`];
}

function uniqueId<Row extends { id: string }>(): Rule<Row> {
  return unique((row) => row.id, 'id');
}

/** Following what each item replaced must come to an end. */
function hasFirstAncestor(items: Item[]): Rule<Item> {
  const unchecked = new Map(items.map((item) => [item.id, item.replacesItemId]));
  function ends({ id: first }: Item): boolean {
    const line = new Set<string>();
    for (let id: string | null | undefined = first; id; id = unchecked.get(id)) {
      if (line.has(id)) return false;
      line.add(id);
    }
    line.forEach((id) => unchecked.delete(id));
    return true;
  }
  return [ends, 'is in a circle of items that replace each other'];
}

function enforce<Row>(table: keyof DiaryTables, rows: Row[], rules: Rule<Row>[]): void {
  for (const [holds, otherwise] of rules) {
    const index = rows.findIndex((row) => !holds(row));
    if (index >= 0) throw damagedRow(table, index, otherwise);
  }
}

/** The rules that span fields, rows and tables. */
export function checkIntegrity({
  items,
  dayCards,
  entries,
  chains,
  chainLinks,
}: DiaryTables): void {
  const kinds = new Map(items.map((item) => [item.id, item.kind]));
  const dates = new Set(dayCards.map((card) => card.date));
  const chainIds = new Set(chains.map((chain) => chain.id));
  const links = groupBy(chainLinks, (link) => link.chainId);

  enforce('items', items, [
    uniqueId(),
    unique((item) => (item.archived ? item.id : `${item.kind} ${labelKey(item.label)}`), 'label'),
    [(item) => item.scaleMax === SCALE_MAX[item.kind], 'has the wrong scale for its kind'],
    [(item) => item.kind === 'skill' || item.skillModule === null, 'has a module but is no skill'],
    [
      ({ kind, replacesItemId: id }) => id === null || kinds.get(id) === kind,
      'replaces an item that is not in the file, or is of another kind',
    ],
    hasFirstAncestor(items),
  ]);
  enforce('dayCards', dayCards, [unique((card) => card.date, 'date')]);
  enforce('entries', entries, [
    uniqueId(),
    [(entry) => dates.has(entry.date), 'is dated on a day with no card'],
    [(entry) => kinds.has(entry.itemId), 'refers to an item that is not in the file'],
    unique((entry) => entry.date + entry.itemId, 'day and item'),
    [(entry) => kinds.get(entry.itemId) === entry.kindSnapshot, 'is of another kind than its item'],
    [(entry) => fitsKind(entry.kindSnapshot, entry), 'has an answer that does not fit its kind'],
  ]);
  enforce('chains', chains, [
    uniqueId(),
    [
      ({ targetItemId }) => targetItemId === null || kinds.get(targetItemId) === 'target',
      'refers to a target behavior that is not in the file',
    ],
    [
      (chain) => (chain.targetItemId === null) === (chain.targetLabelSnapshot === null),
      'has a target behavior without its label, or the reverse',
    ],
    [
      ({ id, changePointLinkId: pointId }) =>
        pointId === null || (links.get(id) ?? []).some((link) => link.id === pointId),
      'has a change point that is not one of its links',
    ],
  ]);
  enforce('chainLinks', chainLinks, [
    uniqueId(),
    [(link) => chainIds.has(link.chainId), 'belongs to a chain that is not in the file'],
    unique((link) => link.chainId + link.position, 'position'),
    [
      (link) => link.position < (links.get(link.chainId)?.length ?? 0),
      'has a position past the end of its chain',
    ],
  ]);
}
