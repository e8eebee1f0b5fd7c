import type { ZodMiniType } from 'zod/mini';
import type { Refusal } from '../../lib/refusal';
import { formatNumber } from '../../lib/text';
import type { Backup, OnProgress, SealedBackup } from '../../types/backup';
import type { DiaryTables } from '../../types/diary';
import { NO_SESSION_PREP } from '../../types/preferences';
import { checkIntegrity } from './backupIntegrity';
import { isPlainBackup, type BackupJson } from './backupJson';
import { damaged, damagedRow } from './backupRefusals';
import { ENVELOPE_SCHEMA, HEADER_SCHEMA, ROW_SCHEMAS } from './backupSchemas';

const ROWS_PER_SLICE = 5000;

/** What a format 1 file is read as having. */
const ADDED_IN_FORMAT_2: Partial<Record<keyof Backup, object>> = {
  items: { archivedOn: null, replacesItemId: null },
  entries: { amount: null },
  settings: NO_SESSION_PREP,
};

function checked<T>(
  schema: ZodMiniType<T>,
  value: unknown,
  refusal: (what: string) => Refusal = (what) => damaged(`it ${what}`),
): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const { path } = issue;
  if (path.length === 0) throw refusal('is not valid');
  const field = `“${path.join('.')}”`;
  const limit = issue.code === 'custom' && issue.params?.limit;
  throw refusal(
    limit
      ? `has a ${field} over the limit of ${formatNumber(limit)} characters`
      : `has no valid ${field}`,
  );
}

/** Null for a plain backup. */
export function envelopeIn(json: BackupJson): SealedBackup | null {
  return isPlainBackup(json) ? null : checked(ENVELOPE_SCHEMA, json);
}

/** Checks every row and reference. Unknown keys, lock fields and Pro are left behind. */
export async function validateBackup(json: BackupJson, onProgress: OnProgress): Promise<Backup> {
  function upToDate(part: keyof Backup, value: unknown): unknown {
    const added = json.schemaVersion === 1 && ADDED_IN_FORMAT_2[part];
    return added ? Object.assign({}, added, value) : value;
  }

  async function table<Name extends keyof DiaryTables>(name: Name) {
    const rows = json[name];
    if (!Array.isArray(rows)) throw damaged(`its list of “${name}” is missing`);
    const valid: DiaryTables[Name][number][] = [];
    const refusal = (what: string) => damagedRow(name, valid.length, what);
    for (const row of rows) {
      valid.push(checked(ROW_SCHEMAS[name], upToDate(name, row), refusal));
      if (valid.length % ROWS_PER_SLICE === 0) await onProgress(valid.length / rows.length);
    }
    return valid;
  }

  const backup = {
    ...checked(HEADER_SCHEMA, { ...json, settings: upToDate('settings', json.settings) }),
    items: await table('items'),
    dayCards: await table('dayCards'),
    entries: await table('entries'),
    chains: await table('chains'),
    chainLinks: await table('chainLinks'),
  };
  checkIntegrity(backup);
  return backup;
}
