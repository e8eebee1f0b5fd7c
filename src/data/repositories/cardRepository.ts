import type { RecentDays, StoredCard } from '../../types/card';
import type { Day, DayCard, DayRange, Entry } from '../../types/diary';
import type { Sql } from '../db/connection';
import { insertRows, selectRows, type Table } from '../db/tables';

export const ALL_DAYS: DayRange = { start: '0000-01-01', end: '9999-12-31' };

const DAY_CARDS: Table<DayCard> = {
  name: 'day_cards',
  fields: ['date', 'status', 'note', 'createdAt', 'updatedAt'],
  flags: [],
};

const ENTRIES: Table<Entry> = {
  name: 'entries',
  fields: [
    'id',
    'date',
    'itemId',
    'labelSnapshot',
    'kindSnapshot',
    'value',
    'acted',
    'count',
    'medStatus',
    'amount',
  ],
  flags: ['acted'],
};

const IN_RANGE = 'WHERE date BETWEEN ? AND ? ORDER BY date';

export function readDayCards(sql: Sql, { start, end }: DayRange): Promise<DayCard[]> {
  return selectRows(sql, DAY_CARDS, IN_RANGE, [start, end]);
}

export function readEntries(sql: Sql, { start, end }: DayRange): Promise<Entry[]> {
  return selectRows(sql, ENTRIES, IN_RANGE, [start, end]);
}

export async function readCard(sql: Sql, date: Day): Promise<StoredCard | null> {
  const day = { start: date, end: date };
  const [[card], entries] = await Promise.all([readDayCards(sql, day), readEntries(sql, day)]);
  return card ? { ...card, entries } : null;
}

export async function readLoggedSpan(sql: Sql): Promise<DayRange | null> {
  // Apart, min and max are each one index step; together they scan the table.
  return sql.getFirstAsync(
    `SELECT (SELECT min(date) FROM day_cards) AS start, (SELECT max(date) FROM day_cards) AS end
     WHERE start IS NOT NULL`,
  );
}

export async function readStatuses(sql: Sql, range: DayRange): Promise<RecentDays['statuses']> {
  const rows = await sql.getAllAsync<Pick<DayCard, 'date' | 'status'>>(
    `SELECT date, status FROM day_cards ${IN_RANGE}`,
    [range.start, range.end],
  );
  return Object.fromEntries(rows.map(({ date, status }) => [date, status]));
}

/** Most used first. */
export async function readUsedSkillIds(sql: Sql, { start, end }: DayRange): Promise<string[]> {
  const rows = await sql.getAllAsync<{ item_id: string }>(
    `SELECT item_id FROM entries WHERE date BETWEEN ? AND ? AND kind_snapshot = 'skill' AND acted
     GROUP BY item_id ORDER BY count(*) DESC, max(date) DESC`,
    [start, end],
  );
  return rows.map((row) => row.item_id);
}

export function writeDayCards(sql: Sql, cards: DayCard[]): Promise<void> {
  return insertRows(
    sql,
    DAY_CARDS,
    cards,
    `ON CONFLICT (date) DO UPDATE SET
       status = excluded.status, note = excluded.note, updated_at = excluded.updated_at`,
  );
}

export function writeEntries(sql: Sql, entries: Entry[]): Promise<void> {
  return insertRows(
    sql,
    ENTRIES,
    entries,
    `ON CONFLICT (date, item_id) DO UPDATE SET value = excluded.value, acted = excluded.acted,
       count = excluded.count, med_status = excluded.med_status, amount = excluded.amount`,
  );
}

export async function deleteCard(sql: Sql, date: Day): Promise<void> {
  await sql.runAsync('DELETE FROM day_cards WHERE date = ?', [date]);
}
