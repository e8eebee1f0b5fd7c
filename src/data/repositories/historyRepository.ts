import type { DayCard, Day, DayRange } from '../../types/diary';
import type { Sql } from '../db/connection';

interface CardOutline extends Pick<DayCard, 'date' | 'status'> {
  noteStart: string;
  /** The labels that the card recorded for its behaviors acted on, in card order. */
  actedOn: string[];
}

/** Newest first. Both tables are read by date, so the cost does not grow with the diary. */
export async function readOutlines(sql: Sql, range: DayRange, limit = -1): Promise<CardOutline[]> {
  const rows = await sql.getAllAsync<Omit<CardOutline, 'actedOn'> & { actedOn: string }>(
    `SELECT date, status, substr(note, 1, 500) AS noteStart, (
       SELECT json_group_array(label_snapshot) FROM (
         SELECT label_snapshot FROM entries JOIN items ON items.id = item_id
         WHERE entries.date = day_cards.date AND kind_snapshot = 'target' AND acted
         ORDER BY sort_order
       )
     ) AS actedOn
     FROM day_cards WHERE date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?`,
    [range.start, range.end, limit],
  );
  return rows.map((row) => ({ ...row, actedOn: JSON.parse(row.actedOn) }));
}

/** The date of the first card after `date`. */
export async function readNextCardDay(sql: Sql, date: Day): Promise<Day | null> {
  const row = await sql.getFirstAsync<{ date: Day }>(
    'SELECT date FROM day_cards WHERE date > ? ORDER BY date LIMIT 1',
    [date],
  );
  return row?.date ?? null;
}
