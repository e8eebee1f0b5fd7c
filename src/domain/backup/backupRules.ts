import { rangeWithYear } from '../../lib/dayLabels';
import { PASSPHRASE_MAX, PASSPHRASE_MIN } from '../../lib/limits';
import { characterCount, counted, lengthProblem } from '../../lib/text';
import type { Backup, SealedBackup } from '../../types/backup';
import type { Day } from '../../types/diary';
import type { Preferences } from '../../types/preferences';

export function backupBytes(backup: Backup | SealedBackup): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(backup));
}

export function backupFileName(today: Day): string {
  return `backup-${today}.json`;
}

/** Named one by one, so that the lock and Pro can never slip into a file. */
export function backedUpSettings(preferences: Preferences): Backup['settings'] {
  const { analyticsOptOut, reportName, toTalkAbout, sessionWeekday, includeNotes, reportPreset } =
    preferences;
  return { analyticsOptOut, reportName, toTalkAbout, sessionWeekday, includeNotes, reportPreset };
}

/** For export only: a restore takes any passphrase, since format 1 did. */
export function passphraseProblem(passphrase: string): string | null {
  const trimmed = passphrase.trim();
  if (trimmed === '' && passphrase !== '') return 'Use more than spaces.';
  if (trimmed !== passphrase) {
    const place = passphrase.startsWith(trimmed) ? 'end' : 'start';
    return `Remove the space at the ${place}. It is too easy to forget.`;
  }
  if (characterCount(passphrase) < PASSPHRASE_MIN) {
    return `Use at least ${PASSPHRASE_MIN} characters.`;
  }
  return lengthProblem('The passphrase', passphrase, PASSPHRASE_MAX);
}

export function repeatProblem(passphrase: string, repeated: string): string | null {
  return passphrase === repeated ? null : 'The two passphrases are not the same.';
}

/** "22 cards (Dec 10, 2026 – Jan 6, 2027)" */
export function cardsAndSpan(cards: { date: Day }[]): string {
  const dates = cards.map((card) => card.date).sort();
  const [start, end] = [dates[0], dates[dates.length - 1]];
  const span = start && end ? ` (${rangeWithYear({ start, end })})` : '';
  return counted(cards.length, 'card') + span;
}

export function describeBackup({ dayCards, items, chains }: Backup): string {
  return `${cardsAndSpan(dayCards)}, ${counted(items.length, 'item')} and ${counted(chains.length, 'chain')}`;
}
