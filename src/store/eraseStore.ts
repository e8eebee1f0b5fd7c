import { create } from 'zustand';
import { starterItems } from '../domain/items/starterItems';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import { sweepExports } from '../services/files/fileService';
import { deletePinRecord } from '../services/lock/pinService';
import { attempt } from './attempt';
import { useBackupStore } from './backupStore';
import { attemptOrNotify } from './noticeStore';
import { usePinStore } from './pinStore';
import { FIRST_RUN_PREFERENCES } from './preferencesStore';
import { useProStore } from './proStore';
import { replaceDiary, resetStore } from './replaceDiary';

interface EraseState {
  isErasing: boolean;
  /** Resolves to null, or to why nothing was erased. */
  eraseEverything: () => Promise<string | null>;
}

export const useEraseStore = create<EraseState>()((set) => ({
  isErasing: false,

  async eraseEverything() {
    set({ isErasing: true });
    const failure = await attempt('erase', async () => {
      const items = starterItems(currentInstant(), newId);
      const firstRun = { items, dayCards: [], entries: [], chains: [], chainLinks: [] };
      await replaceDiary(firstRun, FIRST_RUN_PREFERENCES, async () => {});
      useBackupStore.getState().cancel();
      resetStore(usePinStore);
      resetStore(useProStore);
      await attemptOrNotify('cleanUp', deletePinRecord);
      await attemptOrNotify('cleanUp', sweepExports);
    });
    set({ isErasing: false });
    return failure;
  },
}));
