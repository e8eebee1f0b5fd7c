import { Refusal } from '../../lib/refusal';
import type { StorageFaultKind } from '../../types/backup';

const FAULT_WORDS: Record<StorageFaultKind, string> = {
  damaged: 'The diary’s file on this device is damaged. Restoring a backup replaces it.',
  newer: 'This diary was saved by a newer version of the app. Update the app to open it.',
};

// SQLite's own words: expo-sqlite gives its errors no code.
const DAMAGE =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export class StorageFault extends Refusal {
  readonly kind: StorageFaultKind;

  constructor(kind: StorageFaultKind) {
    super(FAULT_WORDS[kind]);
    this.kind = kind;
  }
}

/** Null for an error that may pass, such as a full disk. */
export function faultIn(error: unknown): StorageFault | null {
  if (error instanceof StorageFault) return error;
  return DAMAGE.test(String(error)) ? new StorageFault('damaged') : null;
}
