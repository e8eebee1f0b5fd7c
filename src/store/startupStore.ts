import { create } from 'zustand';
import { inTransaction, openDiaryDatabase, withDatabase } from '../data/db/connection';
import { readItems, writeItems } from '../data/repositories/itemRepository';
import { readPreferences, writePreferences } from '../data/repositories/preferencesRepository';
import { readUnsavedKeys } from '../data/repositories/unsavedRepository';
import { starterItems } from '../domain/items/starterItems';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import { protectStorage } from '../services/device/storageProtection';
import { sweepExports } from '../services/files/fileService';
import { deletePinRecord } from '../services/lock/pinService';
import { watchForCrashes } from '../services/telemetry/crashWatch';
import { telemetry } from '../services/telemetry/telemetryService';
import type { Preferences } from '../types/preferences';
import { attempt } from './attempt';
import { useCardStore } from './cardStore';
import { useChainStore } from './chainStore';
import { useClockStore } from './clockStore';
import { useItemStore } from './itemStore';
import { attemptOrNotify } from './noticeStore';
import { adoptPreferences, FIRST_RUN_PREFERENCES } from './preferencesStore';
import { startTiming } from './usage';

interface StartupState {
  phase: 'claiming' | 'openElsewhere' | 'opening' | 'failed' | 'ready';
  failure: string | null;
  hasCrashed: boolean;
  start: () => Promise<void>;
  noteCrash: () => void;
  recover: () => void;
}

function setUpFirstRun(): Promise<void> {
  return inTransaction(async (sql) => {
    await writeItems(sql, starterItems(currentInstant(), newId));
    await writePreferences(sql, FIRST_RUN_PREFERENCES);
  });
}

/** Fills the stores that every screen relies on, and drops any open forms. */
export async function loadDiary(): Promise<Preferences> {
  const [preferences, items, unsavedDays, unsavedChains] = await withDatabase((sql) =>
    Promise.all([
      readPreferences(sql),
      readItems(sql),
      readUnsavedKeys(sql, 'card'),
      readUnsavedKeys(sql, 'chain'),
    ]),
  );
  if (!preferences) return setUpFirstRun().then(loadDiary);
  adoptPreferences(preferences);
  useItemStore.setState({ items, naming: null });
  useCardStore.setState({ open: {}, loadFailures: {}, unsavedKeys: unsavedDays });
  useChainStore.setState({ open: {}, loadFailures: {}, unsavedKeys: unsavedChains });
  return preferences;
}

async function tidyDevice({ lockMode }: Preferences): Promise<void> {
  await attemptOrNotify('cleanUp', sweepExports);
  // iOS keeps the keychain after an uninstall.
  if (lockMode === 'none') await attemptOrNotify('cleanUp', deletePinRecord);
  await attemptOrNotify('protection', protectStorage);
}

export const useStartupStore = create<StartupState>()((set, get) => ({
  phase: 'claiming',
  failure: null,
  hasCrashed: false,

  async start() {
    const stopTiming = startTiming('startup');
    set({ phase: 'claiming' });
    const failure = await attempt('startup', async () => {
      await openDiaryDatabase((phase) => set({ phase }));
      const preferences = await loadDiary();
      await useCardStore.getState().load(useClockStore.getState().today);
      void tidyDevice(preferences);
    });
    set({ phase: failure ? 'failed' : 'ready', failure });
    stopTiming();
  },

  noteCrash() {
    if (!get().hasCrashed) telemetry.record({ type: 'error', code: 'crash' });
    set({ hasCrashed: true });
  },
  recover: () => set({ hasCrashed: false }),
}));

/** Called once, before the first render, so that the database opens while the screens load. */
export function launch(): void {
  const { noteCrash, start } = useStartupStore.getState();
  watchForCrashes(noteCrash);
  void start();
}
