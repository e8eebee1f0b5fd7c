import { withDatabase } from '../data/db/connection';
import { readDiary } from '../data/repositories/diaryRepository';
import type { BackupJson } from '../domain/backup/backupReading';
import { checkBackupSize } from '../domain/backup/backupRefusals';
import { backupBytes, backupFileName, describeBackup } from '../domain/backup/backupRules';
import { sealBackup, unsealBackup } from '../services/crypto/backupCipher';
import { currentInstant } from '../services/device/clockService';
import { pickFile, shareBackupFile } from '../services/files/fileService';
import type { Backup, OnProgress, SealedBackup } from '../types/backup';
import type { PickedFile } from '../types/files';
import type { ErrorCode } from '../types/telemetry';
import { attempt } from './attempt';
import { useClockStore } from './clockStore';
import { createDiaryStore } from './diaryLifetime';
import { announce } from './noticeStore';
import { usePreferencesStore } from './preferencesStore';
import { replaceDiary } from './replaceDiary';
import { systemSheetGuard } from './systemSheetGuard';

/** The step lives here, not in a screen, so that a flow resumes after the lock. */
export type BackupStep =
  | { name: 'idle' }
  | { name: 'working'; task: string; share: number }
  | { name: 'passphrase'; envelope: SealedBackup; problem: string | null }
  | { name: 'confirm'; backup: Backup };

interface BackupState {
  step: BackupStep;
  failure: string | null;
  result: string | null;
  exportBackup: (passphrase: string | null) => Promise<void>;
  pickBackup: () => Promise<void>;
  submitPassphrase: (passphrase: string) => Promise<void>;
  confirmRestore: () => Promise<void>;
  cancel: () => void;
}

const IDLE = { name: 'idle' } as const;

export const loadBackupReading = () => import('../domain/backup/backupReading');

async function jsonIn(file: PickedFile): Promise<BackupJson> {
  try {
    checkBackupSize(file.size);
    const { readBackupJson } = await loadBackupReading();
    return readBackupJson(await file.read());
  } finally {
    file.release();
  }
}

export const useBackupStore = createDiaryStore<BackupState>((set, get) => {
  const showTask = (task: string) => (share: number) => {
    const { step } = get();
    const isNews = step.name !== 'working' || step.task !== task || share - step.share >= 0.02;
    if (isNews) set({ step: { name: 'working', task, share } });
  };

  const showAndPause =
    (task: string): OnProgress =>
    async (share) => {
      showTask(task)(share);
      await new Promise((resume) => setTimeout(resume));
    };

  /** `work` gives the next step; a failure ends the flow with its message. */
  async function run(code: ErrorCode, task: string, work: () => Promise<BackupStep>) {
    if (get().step.name === 'working') return;
    set({ step: { name: 'working', task, share: 0 }, failure: null, result: null });
    const failure = await attempt(code, async () => set({ step: await work() }));
    if (failure) set({ step: IDLE, failure });
  }

  async function confirmationFor(json: BackupJson): Promise<BackupStep> {
    const { validateBackup } = await loadBackupReading();
    return {
      name: 'confirm',
      backup: await validateBackup(json, showAndPause('Checking the backup')),
    };
  }

  return {
    step: IDLE,
    failure: null,
    result: null,
    cancel: () => set({ step: IDLE, failure: null, result: null }),

    exportBackup: (passphrase) =>
      run('export', 'Reading the diary', async () => {
        const open = systemSheetGuard();
        const {
          analyticsOptOut,
          reportName,
          toTalkAbout,
          sessionWeekday,
          includeNotes,
          reportPreset,
        } = usePreferencesStore.getState();
        const backup: Backup = {
          schemaVersion: 2,
          exportedAt: currentInstant(),
          ...(await withDatabase((sql) => readDiary(sql, showAndPause('Reading the diary')))),
          settings: {
            analyticsOptOut,
            reportName,
            toTalkAbout,
            sessionWeekday,
            includeNotes,
            reportPreset,
          },
        };
        let bytes = backupBytes(backup);
        if (passphrase !== null)
          bytes = backupBytes(await sealBackup(bytes, passphrase, showTask('Encrypting')));
        checkBackupSize(bytes.length);
        await open(() => shareBackupFile(backupFileName(useClockStore.getState().today), bytes));
        // The share sheet reports a cancel as a success, so this never says "saved".
        set({
          result: `Backup made: ${describeBackup(backup)}. Check that it reached the place you chose.`,
        });
        return IDLE;
      }),

    pickBackup: () =>
      run('restore', 'Opening the file', async () => {
        const file = await pickFile();
        if (!file) return IDLE;
        const json = await jsonIn(file);
        const envelope = (await loadBackupReading()).envelopeIn(json);
        return envelope ? { name: 'passphrase', envelope, problem: null } : confirmationFor(json);
      }),

    async submitPassphrase(passphrase) {
      const { step } = get();
      if (step.name !== 'passphrase') return;
      await run('restore', 'Decrypting', async () => {
        let json: BackupJson = {};
        const problem = await attempt('restore', async () => {
          const { readBackupJson } = await loadBackupReading();
          json = readBackupJson(
            await unsealBackup(step.envelope, passphrase, showTask('Decrypting')),
          );
        });
        return problem ? { ...step, problem } : confirmationFor(json);
      });
    },

    async confirmRestore() {
      const { step } = get();
      if (step.name !== 'confirm') return;
      await run('restore', 'Restoring', async () => {
        const device = usePreferencesStore.getState();
        const analyticsOptOut = device.analyticsOptOut || step.backup.settings.analyticsOptOut;
        const includeNotes = device.includeNotes && step.backup.settings.includeNotes;
        await replaceDiary(
          step.backup,
          { ...device, ...step.backup.settings, analyticsOptOut, includeNotes },
          showAndPause('Restoring'),
        );
        announce(`Restored ${describeBackup(step.backup)}.`);
        return IDLE;
      });
    },
  };
});
