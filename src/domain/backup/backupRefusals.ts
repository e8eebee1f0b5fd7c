import { BACKUP_MEGABYTES_MAX } from '../../lib/limits';
import { Refusal } from '../../lib/refusal';

export function notABackup(why: string): Refusal {
  return new Refusal(`This file is not a backup from this app: ${why}.`);
}

export function damaged(where: string): Refusal {
  return new Refusal(`This backup is damaged: ${where}.`);
}

export function damagedAt(path: PropertyKey[], what: string): Refusal {
  const steps = path.map((step) => (typeof step === 'number' ? `row ${step + 1}` : String(step)));
  return damaged(`${steps.join(', ')} ${what}`);
}

export function fromNewerVersion(): Refusal {
  return new Refusal('This backup was made by a newer version of the app. Update the app first.');
}

export function wrongPassphrase(): Refusal {
  return new Refusal('The passphrase is wrong, or the file was altered.');
}

/** Export and restore share the limit, so no backup is made that cannot be restored. */
export function checkBackupSize(bytes: number): void {
  if (bytes > BACKUP_MEGABYTES_MAX * 1024 * 1024) {
    throw new Refusal(`The file is larger than the ${BACKUP_MEGABYTES_MAX} MB limit for backups.`);
  }
}
