import { sweepExports } from '../services/files/fileService';
import { deletePinRecord } from '../services/lock/pinService';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { startBlankDiary } from './replaceDiary';

interface EraseState {
  isErasing: boolean;
  /** Resolves to null, or to why nothing was erased. */
  eraseEverything: () => Promise<string | null>;
}

export const useEraseStore = createDiaryStore<EraseState>((set) => ({
  isErasing: false,

  async eraseEverything() {
    set({ isErasing: true });
    const failure = await attempt('erase', async () => {
      await startBlankDiary();
      await attemptOrNotify('cleanUp', () => Promise.all([deletePinRecord(), sweepExports()]));
    });
    set({ isErasing: false });
    return failure;
  },
}));
