import type { StoreApi } from 'zustand';
import { inTransaction, withDatabase } from '../data/db/connection';
import { compactDatabase, overwriteDiary } from '../data/repositories/diaryRepository';
import { writePreferences } from '../data/repositories/preferencesRepository';
import type { OnProgress } from '../types/backup';
import type { DiaryTables } from '../types/diary';
import type { Preferences } from '../types/preferences';
import { attempt } from './attempt';
import { useChainListStore } from './chainListStore';
import { useHistoryStore } from './historyStore';
import { attemptOrNotify } from './noticeStore';
import { useReportStore } from './reportStore';
import { loadDiary, useStartupStore } from './startupStore';
import { useTodayTabStore } from './todayTabStore';

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState());
}

/** Shared by restore, erase and a forgotten PIN. It throws only while nothing has changed. */
export async function replaceDiary(
  diary: DiaryTables,
  preferences: Preferences,
  onProgress: OnProgress,
): Promise<void> {
  await inTransaction(async (sql) => {
    await overwriteDiary(sql, diary, onProgress);
    await writePreferences(sql, preferences);
  });
  await attemptOrNotify('cleanUp', () => withDatabase(compactDatabase));

  resetStore(useHistoryStore);
  resetStore(useChainListStore);
  resetStore(useReportStore);
  resetStore(useTodayTabStore);
  // The old diary must not stay on screen if the new one cannot be read.
  if (await attempt('read', loadDiary)) {
    const failure = 'The data was replaced, but could not be read back just now.';
    useStartupStore.setState({ phase: 'failed', failure });
  }
}
