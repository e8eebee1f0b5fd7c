import type { CardForm } from '../../types/card';
import type { ChainForm } from '../../types/chain';
import type { Sql } from '../db/connection';

/** Cards are keyed by date, chains by id. */
export interface UnsavedForms {
  card: CardForm;
  chain: ChainForm;
}
export type Subject = keyof UnsavedForms;

/** The form under `key`, or every form of the subject. */
export async function readUnsaved<S extends Subject>(
  sql: Sql,
  subject: S,
  key: string | null = null,
): Promise<UnsavedForms[S][]> {
  const rows = await sql.getAllAsync<{ form: string }>(
    'SELECT form FROM unsaved_work WHERE subject = ? AND key = coalesce(?, key)',
    [subject, key],
  );
  return rows.map((row) => JSON.parse(row.form));
}

export async function readUnsavedKeys(sql: Sql, subject: Subject): Promise<string[]> {
  const rows = await sql.getAllAsync<{ key: string }>(
    'SELECT key FROM unsaved_work WHERE subject = ? ORDER BY key',
    [subject],
  );
  return rows.map((row) => row.key);
}

export async function writeUnsaved<S extends Subject>(
  sql: Sql,
  subject: S,
  key: string,
  form: UnsavedForms[S],
): Promise<void> {
  await sql.runAsync('REPLACE INTO unsaved_work (subject, key, form) VALUES (?, ?, ?)', [
    subject,
    key,
    JSON.stringify(form),
  ]);
}

export async function deleteUnsaved(sql: Sql, subject: Subject, key: string): Promise<void> {
  await sql.runAsync('DELETE FROM unsaved_work WHERE subject = ? AND key = ?', [subject, key]);
}
