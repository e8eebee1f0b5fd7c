import { rangeWithYear } from '../../lib/dayLabels';
import { PASSPHRASE_MIN } from '../../lib/limits';
import { characterCount, counted } from '../../lib/text';
import type { Backup, SealedBackup } from '../../types/backup';
import type { Day } from '../../types/diary';

export function backupBytes(backup: Backup | SealedBackup): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(backup));
}

export function backupFileName(today: Day): string {
  return `backup-${today}.json`;
}

export function passphraseProblem(passphrase: string): string | null {
  const isLongEnough = characterCount(passphrase) >= PASSPHRASE_MIN;
  return isLongEnough ? null : `Use at least ${PASSPHRASE_MIN} characters.`;
}

export function repeatProblem(passphrase: string, repeated: string): string | null {
  return passphrase === repeated ? null : 'The two passphrases are not the same.';
}

export function describeBackup({ dayCards, items, chains }: Backup): string {
  const dates = dayCards.map((card) => card.date).sort();
  const [start, end] = [dates[0], dates[dates.length - 1]];
  const span = start && end ? ` (${rangeWithYear({ start, end })})` : '';
  const cards = counted(dayCards.length, 'card') + span;
  return `${cards}, ${counted(items.length, 'item')} and ${counted(chains.length, 'chain')}`;
}
