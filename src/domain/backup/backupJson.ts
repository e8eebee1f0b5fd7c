import type { Refusal } from '../../lib/refusal';
import { BACKUP_FORMAT } from '../../types/backup';
import { damaged, fromNewerVersion, notABackup, savedAs } from './backupRefusals';

export type BackupJson = Record<string, unknown>;

const START_BYTES = 512;
const OUR_KEYS = /^\s*\{.*"(schemaVersion|exportedAt|dayCards|chainLinks|chainId|kdf|cipher)"/s;

/** Judged by how the file starts. The parser's own message quotes the file, so it is never shown. */
function whyUnreadable(bytes: Uint8Array): Refusal {
  if (bytes.length === 0) return notABackup('it is empty');
  const start = new TextDecoder().decode(bytes.subarray(0, START_BYTES));
  if (start.startsWith('{\\rtf')) return savedAs('rich text (RTF)', 'plain text');
  if (/^\uFFFD{0,2}\0?\{\0/.test(start)) return savedAs('UTF-16 (“Unicode”) text', 'UTF-8');
  if (start.startsWith('%PDF')) return notABackup('it is a PDF, and a report cannot be restored');
  if (start.startsWith('PK\x03\x04')) return notABackup('it is a zip archive or a document');
  return OUR_KEYS.test(start)
    ? damaged('it is cut short, or was changed after it was made')
    : notABackup('it is another kind of file');
}

function parsed(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw whyUnreadable(bytes);
  }
}

export function isPlainBackup(json: object): boolean {
  return 'dayCards' in json || 'chainLinks' in json;
}

/** Other programs write a `schemaVersion` too, so it takes more than that. */
function isOurs(json: unknown): json is BackupJson {
  if (typeof json !== 'object' || json === null) return false;
  return isPlainBackup(json) || ('schemaVersion' in json && 'kdf' in json && 'cipher' in json);
}

/** The JSON of a plain or an encrypted backup, in a format that this release reads. */
export function readBackupJson(bytes: Uint8Array): BackupJson {
  const json = parsed(bytes);
  if (!isOurs(json)) throw notABackup('it holds some other program’s data');
  if (Number.isInteger(json.schemaVersion) && Number(json.schemaVersion) > BACKUP_FORMAT) {
    throw fromNewerVersion();
  }
  return json;
}
