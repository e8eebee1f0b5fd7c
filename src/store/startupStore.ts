import { create } from 'zustand';
import { openDiaryDatabase, withDatabase } from '../data/db/connection';
import { readOpenedDiary } from '../data/repositories/openingRepository';
import { databaseFolder } from '../services/device/storageProtection';
import { sweepExports } from '../services/files/fileService';
import { deletePinRecord } from '../services/lock/pinService';
import { watchForCrashes } from '../services/telemetry/crashWatch';
import { telemetry } from '../services/telemetry/telemetryService';
import { attempt, attemptOrNotify } from './attempt';
import { useCardStore } from './cardStore';
import { useClockStore } from './clockStore';
import { beginDiary } from './diaryLifetime';
import { usePreferencesStore } from './preferencesStore';
import { startBlankDiary } from './replaceDiary';
import { useStorageStore, watchForInstallOffer } from './storageStore';
import { startTiming } from './telemetryEvents';

interface StartupState {
  phase: 'opening' | 'openElsewhere' | 'failed' | 'ready';
  failure: string | null;
  hasCrashed: boolean;
  start: () => Promise<void>;
  noteCrash: () => void;
  recover: () => void;
}

async function tidyDevice(): Promise<void> {
  const hasLock = usePreferencesStore.getState().lockMode !== 'none';
  // iOS keeps the keychain after an uninstall.
  await attemptOrNotify('cleanUp', () =>
    Promise.all([sweepExports(), hasLock || deletePinRecord()]),
  );
  await useStorageStore.getState().protect();
}

export const useStartupStore = create<StartupState>()((set, get) => ({
  phase: 'opening',
  failure: null,
  hasCrashed: false,

  async start() {
    const stopTiming = startTiming('startup');
    set({ phase: 'opening' });
    const failure = await attempt('startup', async () => {
      await openDiaryDatabase(databaseFolder(), () => set({ phase: 'openElsewhere' }));
      const opened = await withDatabase(readOpenedDiary);
      if (opened) beginDiary(opened);
      else await startBlankDiary();
      await useCardStore.getState().load(useClockStore.getState().today);
      void tidyDevice();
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
  watchForInstallOffer();
  void start();
}
