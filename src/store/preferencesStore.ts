import { create } from 'zustand';
import { inTransaction } from '../data/db/connection';
import { readPreferences, writePreferences } from '../data/repositories/preferencesRepository';
import { currentInstant } from '../services/device/clockService';
import { telemetry } from '../services/telemetry/telemetryService';
import type { Preferences } from '../types/preferences';
import { attemptOrNotify } from './noticeStore';

export const FIRST_RUN_PREFERENCES: Preferences = {
  lockMode: 'none',
  proUnlocked: false,
  analyticsOptOut: false,
  disclaimerAcceptedAt: null,
};

interface PreferencesState extends Preferences {
  acceptDisclaimer: () => Promise<void>;
  setAnalyticsOptOut: (analyticsOptOut: boolean) => Promise<void>;
}

export const usePreferencesStore = create<PreferencesState>()(() => ({
  ...FIRST_RUN_PREFERENCES,
  acceptDisclaimer: () =>
    attemptOrNotify('save', () => changePreferences({ disclaimerAcceptedAt: currentInstant() })),
  setAnalyticsOptOut: (analyticsOptOut) =>
    attemptOrNotify('save', () => changePreferences({ analyticsOptOut })),
}));

export function adoptPreferences(preferences: Preferences): void {
  telemetry.setEnabled(!preferences.analyticsOptOut);
  usePreferencesStore.setState(preferences);
}

/** The store changes only after the commit. */
export async function changePreferences(changes: Partial<Preferences>): Promise<void> {
  const changed = await inTransaction(async (sql) => {
    const preferences = { ...FIRST_RUN_PREFERENCES, ...(await readPreferences(sql)), ...changes };
    await writePreferences(sql, preferences);
    return preferences;
  });
  adoptPreferences(changed);
}
