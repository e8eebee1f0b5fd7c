import type { Item } from '../../types/diary';
import type { Sql } from '../db/connection';
import { insertRows, selectRows, type Table } from '../db/tables';

const ITEMS: Table<Item> = {
  name: 'items',
  fields: [
    'id',
    'kind',
    'label',
    'scaleMax',
    'isCustom',
    'archived',
    'sortOrder',
    'createdAt',
    'skillModule',
    'archivedOn',
    'replacesItemId',
  ],
  flags: ['isCustom', 'archived'],
};

export function readItems(sql: Sql): Promise<Item[]> {
  return selectRows(sql, ITEMS, 'ORDER BY kind, sort_order, id');
}

export function writeItems(sql: Sql, items: Item[]): Promise<void> {
  return insertRows(
    sql,
    ITEMS,
    items,
    `ON CONFLICT (id) DO UPDATE SET
       label = excluded.label, archived = excluded.archived, sort_order = excluded.sort_order,
       is_custom = excluded.is_custom, archived_on = excluded.archived_on,
       replaces_item_id = excluded.replaces_item_id`,
  );
}
