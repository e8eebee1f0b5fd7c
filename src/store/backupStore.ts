import { readBackupJson } from '../domain/backup/backupJson';
import { backupFileName } from '../domain/backup/backupRules';
import { unsealBackup } from '../services/crypto/backupCipher';
import { pickFile, shareBackupFile } from '../services/files/fileService';
import type { RestoreOffer, SealedBackup } from '../types/backup';
import { attempt } from './attempt';
import {
  jsonIn,
  loadBackupReading,
  makeBackupFile,
  restoreBackup,
  restoreOfferFor,
  type Progress,
} from './backupWork';
import { useClockStore } from './clockStore';
import { createDiaryStore, useDiaryLifetime } from './diaryLifetime';
import { watchForLock } from './lockStore';
import { dismissNotice, useNoticeStore, type Notice } from './noticeStore';
import { systemSheetGuard } from './systemSheetGuard';

/** The step lives here, not in a screen, so that a flow resumes after the lock. */
type BackupStep =
  | { name: 'idle' }
  | { name: 'exportChoice' }
  | { name: 'newPassphrase' }
  | { name: 'working'; task: string; share: number }
  | { name: 'passphrase'; envelope: SealedBackup; problem: string | null }
  | { name: 'confirm'; offer: RestoreOffer; result: Notice | null };

interface BackupState {
  step: BackupStep;
  /** Kept through an export that is made first, to come back to. */
  offer: RestoreOffer | null;
  startExport: () => void;
  choosePassphrase: () => void;
  exportBackup: (passphrase: string | null) => Promise<void>;
  cancelExport: () => void;
  pickBackup: () => Promise<void>;
  submitPassphrase: (passphrase: string) => Promise<void>;
  confirmRestore: () => Promise<void>;
  cancelRestore: () => void;
}

const IDLE = { name: 'idle' } as const;
const PROGRESS_STEP = 0.02;

export const useBackupStore = createDiaryStore<BackupState>((set, get, diary) => {
  const progress: Progress = (task) => async (share) => {
    const { step } = get();
    const isSame = step.name === 'working' && step.task === task;
    if (isSame && share - step.share < PROGRESS_STEP) return;
    set({ step: { name: 'working', task, share } });
    await new Promise((resume) => setTimeout(resume));
  };

  /** A waiting restore's dialog covers the notices, so it shows the result itself. */
  function finish(result: Notice | null) {
    // The notices are the next diary's by now.
    if (useDiaryLifetime.getState().opened !== diary) return;
    const { offer } = get();
    set({ step: offer ? { name: 'confirm', offer, result } : IDLE });
    if (result && !offer) useNoticeStore.getState().show(result);
  }

  async function run(code: 'export' | 'restore', task: string, work: () => Promise<void>) {
    if (get().step.name === 'working') return;
    dismissNotice();
    set({ step: { name: 'working', task, share: 0 } });
    const text = await attempt(code, work);
    if (text) finish({ tone: 'problem', text, code });
  }

  function askToConfirm(offer: RestoreOffer) {
    set({ offer });
    finish(null);
  }

  return {
    step: IDLE,
    offer: null,

    startExport() {
      dismissNotice();
      set({ step: { name: 'exportChoice' } });
    },
    choosePassphrase: () => set({ step: { name: 'newPassphrase' } }),
    cancelExport: () => finish(null),

    exportBackup: (passphrase) =>
      run('export', 'Reading the diary', async () => {
        const openSheet = systemSheetGuard();
        const { bytes, contents } = await makeBackupFile(passphrase, progress);
        const name = backupFileName(useClockStore.getState().today);
        await openSheet(() => shareBackupFile(name, bytes));
        const made = `Backup made ${passphrase === null ? 'without' : 'with'} a passphrase`;
        // The share sheet reports a cancel as a success, so this never says "saved".
        const text = `${made}: ${contents}. Check that it reached the place you chose.`;
        finish({ tone: 'done', text });
      }),

    pickBackup: () =>
      run('restore', 'Opening the file', async () => {
        set({ offer: null });
        const file = await pickFile();
        if (!file) return finish(null);
        const json = await jsonIn(file);
        const envelope = (await loadBackupReading()).envelopeIn(json);
        if (envelope) set({ step: { name: 'passphrase', envelope, problem: null } });
        else askToConfirm(await restoreOfferFor(json, progress));
      }),

    async submitPassphrase(passphrase) {
      const { step } = get();
      if (step.name !== 'passphrase') return;
      await run('restore', 'Decrypting', async () => {
        const hasLocked = watchForLock();
        let plain: Uint8Array = new Uint8Array();
        const problem = await attempt('restore', async () => {
          plain = await unsealBackup(step.envelope, passphrase, progress('Decrypting'));
        });
        if (problem || hasLocked()) set({ step: { ...step, problem } });
        else askToConfirm(await restoreOfferFor(readBackupJson(plain), progress));
      });
    },

    async confirmRestore() {
      const { step } = get();
      if (step.name !== 'confirm') return;
      // Success replaces the diary, which starts this store afresh.
      await run('restore', 'Restoring', () => restoreBackup(step.offer.backup, progress));
    },

    cancelRestore: () => set({ step: IDLE, offer: null }),
  };
});
