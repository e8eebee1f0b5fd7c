import { create } from 'zustand';
import { storageFault } from '../data/db/connection';
import type { StorageFaultKind } from '../types/backup';
import { useEraseStore } from './eraseStore';
import { useStartupStore } from './startupStore';

/** Starting again when the diary does not open. The other way out is the ordinary restore. */
interface RecoveryState {
  step: 'idle' | 'asking' | 'erasing';
  failure: string | null;
  /** Null when the cause may pass. */
  fault: () => StorageFaultKind | null;
  ask: () => void;
  cancel: () => void;
  startAgain: () => Promise<void>;
}

export const useRecoveryStore = create<RecoveryState>()((set, get) => ({
  step: 'idle',
  failure: null,
  fault: storageFault,
  ask: () => set({ step: 'asking', failure: null }),
  cancel: () => set({ step: 'idle' }),

  async startAgain() {
    if (get().step !== 'asking') return;
    set({ step: 'erasing' });
    const failure = await useEraseStore.getState().eraseEverything();
    set({ step: failure ? 'asking' : 'idle', failure });
    if (!failure) await useStartupStore.getState().start();
  },
}));
