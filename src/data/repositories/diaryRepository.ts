import { slicesOf } from '../../lib/lists';
import type { OnProgress, SaveTimes } from '../../types/backup';
import type { DiaryTables, Entry } from '../../types/diary';
import type { Sql } from '../db/connection';
import { ALL_DAYS, readDayCards, readEntries, writeDayCards, writeEntries } from './cardRepository';
import { insertChains, readChainTables } from './chainRepository';
import { readItems, writeItems } from './itemRepository';

const CARDS_PER_READ = 365;
const ENTRIES_PER_WRITE = 5000;

export async function readDiary(sql: Sql, onProgress: OnProgress): Promise<DiaryTables> {
  const items = await readItems(sql);
  const dayCards = await readDayCards(sql, ALL_DAYS);
  const slices = slicesOf(dayCards, CARDS_PER_READ);
  const entries: Entry[][] = [];
  for (const cards of slices) {
    const range = { start: cards[0]!.date, end: cards[cards.length - 1]!.date };
    entries.push(await readEntries(sql, range));
    await onProgress(entries.length / slices.length);
  }
  return { items, dayCards, entries: entries.flat(), ...(await readChainTables(sql)) };
}

export async function readSaveTimes(sql: Sql): Promise<SaveTimes> {
  return {
    dayCards: await sql.getAllAsync('SELECT date, updated_at AS updatedAt FROM day_cards'),
    chains: await sql.getAllAsync('SELECT id, updated_at AS updatedAt FROM chains'),
  };
}

/** Call inside a transaction. Unsaved work goes with the diary that it belonged to. */
export async function overwriteDiary(
  sql: Sql,
  diary: DiaryTables,
  onProgress: OnProgress,
): Promise<void> {
  await sql.execAsync(
    `DELETE FROM unsaved_work; DELETE FROM chains; DELETE FROM entries;
     DELETE FROM day_cards; DELETE FROM items`,
  );
  await writeItems(sql, diary.items);
  await writeDayCards(sql, diary.dayCards);
  const slices = slicesOf(diary.entries, ENTRIES_PER_WRITE);
  for (const [index, entries] of slices.entries()) {
    await writeEntries(sql, entries);
    await onProgress((index + 1) / slices.length);
  }
  await insertChains(sql, diary);
}

/** Rewrites the file so that nothing deleted stays in it. */
export function compactDatabase(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM');
}
