// The slow work behind the backup store's steps.
import { withDatabase } from '../data/db/connection';
import { StorageFault } from '../data/db/storageFaults';
import { readDiary, readSaveTimes } from '../data/repositories/diaryRepository';
import { readBackupJson, type BackupJson } from '../domain/backup/backupJson';
import { checkPickedSize, checkPlainSize, checkSealedSize } from '../domain/backup/backupRefusals';
import { backedUpSettings, backupBytes, describeBackup } from '../domain/backup/backupRules';
import {
  cautiousPreferences,
  restoredPreferences,
  restoreLosses,
} from '../domain/backup/restoreRules';
import { sealBackup } from '../services/crypto/backupCipher';
import { currentInstant } from '../services/device/clockService';
import { hasPinRecord } from '../services/lock/pinService';
import { BACKUP_FORMAT, type Backup, type OnProgress, type RestoreOffer } from '../types/backup';
import type { Day, Instant } from '../types/diary';
import type { PickedFile } from '../types/files';
import { useDiaryLifetime } from './diaryLifetime';
import { announce, useNoticeStore } from './noticeStore';
import { usePreferencesStore } from './preferencesStore';
import { replaceDiary } from './replaceDiary';
import { useStartupStore } from './startupStore';

export type Progress = (task: string) => OnProgress;

export const loadBackupReading = () => import('../domain/backup/backupReading');

const didNotOpen = () => useStartupStore.getState().phase === 'failed';

function localDayOf(instant: Instant): Day {
  const time = new Date(instant);
  return new Date(time.getTime() - time.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export async function makeBackupFile(passphrase: string | null, progress: Progress) {
  const backup: Backup = {
    schemaVersion: BACKUP_FORMAT,
    exportedAt: currentInstant(),
    ...(await withDatabase((sql) => readDiary(sql, progress('Reading the diary')))),
    settings: backedUpSettings(usePreferencesStore.getState()),
  };
  const contents = describeBackup(backup);
  const plain = backupBytes(backup);
  checkPlainSize(plain.length);
  if (passphrase === null) return { bytes: plain, contents };
  const sealed = await sealBackup(plain, passphrase, checkSealedSize, progress('Encrypting'));
  return { bytes: backupBytes(sealed), contents };
}

export async function jsonIn(file: PickedFile): Promise<BackupJson> {
  try {
    checkPickedSize(file.size);
    return readBackupJson(await file.read());
  } finally {
    file.release();
  }
}

async function lossesFrom(backup: Backup): Promise<RestoreOffer['losses']> {
  if (didNotOpen()) return null;
  try {
    const { toTalkAbout } = usePreferencesStore.getState();
    return restoreLosses({ ...(await withDatabase(readSaveTimes)), toTalkAbout }, backup);
  } catch (error) {
    // A restore is the way out of a damaged file, so that must not stop it.
    if (error instanceof StorageFault) return null;
    throw error;
  }
}

export async function restoreOfferFor(json: BackupJson, progress: Progress): Promise<RestoreOffer> {
  const { validateBackup } = await loadBackupReading();
  const backup = await validateBackup(json, progress('Checking the backup'));
  return { backup, madeOn: localDayOf(backup.exportedAt), losses: await lossesFrom(backup) };
}

/** It throws only while the backup is not in place. */
export async function restoreBackup(backup: Backup, progress: Progress): Promise<void> {
  const isRecovery = didNotOpen();
  const device = isRecovery
    ? cautiousPreferences(await hasPinRecord())
    : usePreferencesStore.getState();
  const restoredGeneration = useDiaryLifetime.getState().generation + 1;
  await replaceDiary(backup, restoredPreferences(device, backup), progress('Restoring'));
  if (useDiaryLifetime.getState().generation !== restoredGeneration) return;
  if (isRecovery) await useStartupStore.getState().start();

  const result = `Restored ${describeBackup(backup)}.`;
  const { notice, show } = useNoticeStore.getState();
  // Tidying up may have failed, which must not hide the result or be hidden by it.
  if (notice?.tone === 'problem') show({ ...notice, text: `${result} ${notice.text}` });
  else announce(result);
}
