import { BACKUP_MEGABYTES_MAX } from '../../lib/limits';
import { Refusal } from '../../lib/refusal';
import type { DiaryTables } from '../../types/diary';

const BYTES_MAX = BACKUP_MEGABYTES_MAX * 1024 * 1024;
const LIMIT = `the ${BACKUP_MEGABYTES_MAX} MB limit for backups`;

const ROW_NOUNS: Record<keyof DiaryTables, string> = {
  items: 'item',
  dayCards: 'card',
  entries: 'answer',
  chains: 'chain',
  chainLinks: 'chain link',
};

export function notABackup(why: string): Refusal {
  return new Refusal(
    `This file is not a backup from this app: ${why}. Look for one named “backup-….json”.`,
  );
}

/** For a file that an editor saved again in another form. */
export function savedAs(form: string, plainForm: string): Refusal {
  return new Refusal(
    `This file was saved as ${form}. Pick the original backup, or save it again as ${plainForm}.`,
  );
}

export function damaged(where: string): Refusal {
  return new Refusal(`This backup is damaged: ${where}. Try another copy.`);
}

export function damagedRow(table: keyof DiaryTables, index: number, what: string): Refusal {
  return damaged(`${ROW_NOUNS[table]} ${index + 1} ${what}`);
}

export function fromNewerVersion(): Refusal {
  return new Refusal('This backup was made by a newer version of the app. Update the app first.');
}

export function wrongPassphrase(): Refusal {
  return new Refusal('The passphrase is wrong, or the file was altered.');
}

export function checkPickedSize(bytes: number): void {
  if (bytes > BYTES_MAX) throw new Refusal(`The file is larger than ${LIMIT}.`);
}

// Export shares the limit, so no backup is made that cannot be restored.

export function checkPlainSize(bytes: number): void {
  if (bytes > BYTES_MAX) throw new Refusal(`No backup was made: the diary is over ${LIMIT}.`);
}

/** For a diary whose plain file fits. */
export function checkSealedSize(bytes: number): void {
  if (bytes <= BYTES_MAX) return;
  throw new Refusal(
    `No backup was made: with a passphrase it would be over ${LIMIT}. One without a passphrase is smaller, and fits.`,
  );
}
