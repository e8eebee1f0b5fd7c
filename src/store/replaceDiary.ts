import { replaceContents, withDatabase } from '../data/db/connection';
import { compactDatabase, overwriteDiary } from '../data/repositories/diaryRepository';
import { readItems } from '../data/repositories/itemRepository';
import { writePreferences } from '../data/repositories/preferencesRepository';
import { starterItems } from '../domain/items/starterItems';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { OnProgress } from '../types/backup';
import type { DiaryTables } from '../types/diary';
import { FIRST_RUN_PREFERENCES, type Preferences } from '../types/preferences';
import { attemptOrNotify } from './attempt';
import { beginDiary } from './diaryLifetime';

/** Shared by a first run, restore, erase and a forgotten PIN. It throws only while nothing has changed. */
export async function replaceDiary(
  diary: DiaryTables,
  preferences: Preferences,
  onProgress: OnProgress,
): Promise<void> {
  const items = await replaceContents(async (sql) => {
    await overwriteDiary(sql, diary, onProgress);
    await writePreferences(sql, preferences);
    return readItems(sql);
  });
  beginDiary({ preferences, items, unsavedKeys: { card: [], chain: [] } });
  await attemptOrNotify('cleanUp', () => withDatabase(compactDatabase));
}

export function startBlankDiary(): Promise<void> {
  const items = starterItems(currentInstant(), newId);
  const blank = { items, dayCards: [], entries: [], chains: [], chainLinks: [] };
  return replaceDiary(blank, FIRST_RUN_PREFERENCES, async () => {});
}
