import { counted } from '../../lib/text';
import type { Backup, SaveTimes } from '../../types/backup';
import type { Instant } from '../../types/diary';
import { FIRST_RUN_PREFERENCES, type Preferences } from '../../types/preferences';
import { cardsAndSpan } from './backupRules';

function compared<Row extends { updatedAt: Instant }>(
  here: Row[],
  inFile: Row[],
  keyOf: (row: Row) => string,
): { lacking: Row[]; older: Row[] } {
  const savedAt = new Map(inFile.map((row) => [keyOf(row), Date.parse(row.updatedAt)]));
  return {
    lacking: here.filter((row) => !savedAt.has(keyOf(row))),
    older: here.filter((row) => (savedAt.get(keyOf(row)) ?? Infinity) < Date.parse(row.updatedAt)),
  };
}

/** What restoring `backup` takes from a device, a line each. */
export function restoreLosses(
  here: SaveTimes & Pick<Preferences, 'toTalkAbout'>,
  backup: Backup,
): string[] {
  const cards = compared(here.dayCards, backup.dayCards, (card) => card.date);
  const chains = compared(here.chains, backup.chains, (chain) => chain.id);
  const losesTopic = !backup.settings.toTalkAbout.includes(here.toTalkAbout.trim());
  return [
    cards.lacking.length > 0 && `${cardsAndSpan(cards.lacking)} that the backup lacks`,
    cards.older.length > 0 && `Later changes to ${cardsAndSpan(cards.older)}`,
    chains.lacking.length > 0 && `${counted(chains.lacking.length, 'chain')} that the backup lacks`,
    chains.older.length > 0 && `Later changes to ${counted(chains.older.length, 'chain')}`,
    losesTopic && 'What you wrote to talk about',
  ].filter((line) => line !== false);
}

/** The lock, Pro and disclaimer stay the device's, and notes and analytics never come back on. */
export function restoredPreferences(device: Preferences, { settings }: Backup): Preferences {
  return {
    ...device,
    ...settings,
    analyticsOptOut: device.analyticsOptOut || settings.analyticsOptOut,
    includeNotes: device.includeNotes && settings.includeNotes,
  };
}

/** In place of the choices in a database that did not open: of each, the more private. */
export function cautiousPreferences(hasPin: boolean): Preferences {
  return {
    ...FIRST_RUN_PREFERENCES,
    lockMode: hasPin ? 'pin' : 'none',
    analyticsOptOut: true,
    includeNotes: false,
  };
}
