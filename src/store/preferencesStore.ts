import { inTransaction } from '../data/db/connection';
import { readPreferences, writePreferences } from '../data/repositories/preferencesRepository';
import { currentInstant } from '../services/device/clockService';
import { telemetry } from '../services/telemetry/telemetryService';
import { FIRST_RUN_PREFERENCES, type Preferences } from '../types/preferences';
import { attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';

interface PreferencesState extends Preferences {
  acceptDisclaimer: () => Promise<void>;
  setAnalyticsOptOut: (analyticsOptOut: boolean) => Promise<void>;
}

export const usePreferencesStore = createDiaryStore<PreferencesState>((_set, _get, diary) => ({
  ...diary.preferences,
  acceptDisclaimer: () =>
    attemptOrNotify('save', () => changePreferences({ disclaimerAcceptedAt: currentInstant() })),
  setAnalyticsOptOut: (analyticsOptOut) =>
    attemptOrNotify('save', () => changePreferences({ analyticsOptOut })),
}));

/** The store changes only after the commit. A function is asked when the write's turn comes. */
export async function changePreferences(
  changes: Partial<Preferences> | (() => Partial<Preferences>),
): Promise<void> {
  const changed = await inTransaction(async (sql) => {
    const latest = typeof changes === 'function' ? changes() : changes;
    const preferences = { ...FIRST_RUN_PREFERENCES, ...(await readPreferences(sql)), ...latest };
    await writePreferences(sql, preferences);
    return preferences;
  });
  telemetry.setEnabled(!changed.analyticsOptOut);
  usePreferencesStore.setState(changed);
}
