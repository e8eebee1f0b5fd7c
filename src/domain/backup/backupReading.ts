import type { ZodMiniType } from 'zod/mini';
import type { Backup, OnProgress, SealedBackup } from '../../types/backup';
import type { DiaryTables } from '../../types/diary';
import { checkIntegrity } from './backupIntegrity';
import { damaged, damagedAt, fromNewerVersion, notABackup } from './backupRefusals';
import { ENVELOPE_SCHEMA, HEADER_SCHEMA, ROW_SCHEMAS } from './backupSchemas';

const ROWS_PER_SLICE = 5000;

export type BackupJson = Record<string, unknown>;

function checked<T>(schema: ZodMiniType<T>, value: unknown, path: PropertyKey[] = []): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path ?? [];
  throw damagedAt([...path, ...field], 'is missing or not a valid value');
}

function parseJson(bytes: Uint8Array): unknown {
  if (bytes.length === 0) throw notABackup('it is empty');
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // The parser's own message quotes the file, so it goes no further.
    const startsLikeBackup = new TextDecoder()
      .decode(bytes.subarray(0, 256))
      .trim()
      .startsWith('{');
    throw startsLikeBackup
      ? damaged('it is cut short, or is no longer valid UTF-8 JSON')
      : notABackup('it is not UTF-8 JSON text');
  }
}

/** The JSON of a plain or an encrypted backup, in a version that this release reads. */
export function readBackupJson(bytes: Uint8Array): BackupJson {
  const json = parseJson(bytes);
  if (typeof json !== 'object' || json === null || !('schemaVersion' in json)) {
    throw notABackup('it has no schemaVersion');
  }
  if (Number.isInteger(json.schemaVersion) && Number(json.schemaVersion) > 2) {
    throw fromNewerVersion();
  }
  return json;
}

/** Null for a plain backup. */
export function envelopeIn(json: BackupJson): SealedBackup | null {
  const isSealed = !('items' in json) && ('cipher' in json || 'kdf' in json);
  return isSealed ? checked(ENVELOPE_SCHEMA, json) : null;
}

/** Checks every row and reference. Unknown keys, lock fields and Pro are left behind. */
export async function validateBackup(json: BackupJson, onProgress: OnProgress): Promise<Backup> {
  async function table<Name extends keyof DiaryTables>(name: Name) {
    const rows = json[name];
    if (!Array.isArray(rows)) throw damagedAt([name], 'is missing or not a list');
    const valid: DiaryTables[Name][number][] = [];
    for (const row of rows) {
      valid.push(checked(ROW_SCHEMAS[name], row, [name, valid.length]));
      if (valid.length % ROWS_PER_SLICE === 0) await onProgress(valid.length / rows.length);
    }
    return valid;
  }

  const backup = {
    ...checked(HEADER_SCHEMA, json),
    items: await table('items'),
    dayCards: await table('dayCards'),
    entries: await table('entries'),
    chains: await table('chains'),
    chainLinks: await table('chainLinks'),
  };
  checkIntegrity(backup);
  return backup;
}
