import type { Preferences } from '../../types/preferences';
import type { Sql } from '../db/connection';
import { insertRows, selectRows, type Table } from '../db/tables';

const SETTINGS: Table<Preferences> = {
  name: 'settings',
  fields: [
    'lockMode',
    'proUnlocked',
    'analyticsOptOut',
    'disclaimerAcceptedAt',
    'reportName',
    'toTalkAbout',
    'sessionWeekday',
    'includeNotes',
    'reportPreset',
  ],
  flags: ['proUnlocked', 'analyticsOptOut', 'includeNotes'],
};

/** Null only in a database that has never been set up. */
export async function readPreferences(sql: Sql): Promise<Preferences | null> {
  return (await selectRows(sql, SETTINGS, ''))[0] ?? null;
}

/** Call inside a transaction. */
export async function writePreferences(sql: Sql, preferences: Preferences): Promise<void> {
  await sql.execAsync('DELETE FROM settings');
  await insertRows(sql, SETTINGS, [preferences]);
}
