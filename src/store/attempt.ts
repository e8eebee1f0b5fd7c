import { Refusal } from '../lib/refusal';
import { telemetry } from '../services/telemetry/telemetryService';
import type { ErrorCode } from '../types/telemetry';

const FAILURE_WORDS: Record<ErrorCode, string> = {
  startup: 'The diary’s storage could not be opened or updated. Nothing in it was changed.',
  crash: 'The app hit an unexpected error.',
  load: 'Part of the app did not load. Check the connection and reload. Your diary is not affected.',
  read: 'The diary could not be read just now. Nothing was changed.',
  save: 'Could not save to this device. What you entered is still here.',
  keepUnsaved: 'Your unsaved changes could not be stored. Save before you close the app.',
  delete: 'Could not delete. Nothing was changed.',
  print: 'The report could not be printed.',
  share: 'The PDF could not be shared.',
  billing: 'The store could not complete the request. Nothing was changed.',
  lockRead: 'The lock could not be read from secure storage, so the diary stays locked.',
  lockWrite: 'Could not write to secure storage. The lock was not changed.',
  biometrics: 'Face or fingerprint unlock did not start. Use your PIN.',
  export: 'The backup could not be made or shared.',
  restore: 'The backup could not be restored. Your data was not changed.',
  erase: 'The diary could not be erased. Nothing was changed.',
  cleanUp: 'Some leftover data could not be cleared from this device.',
  protection: 'The device did not apply a privacy setting. Restart the app to try again.',
  crisisLink: 'This device could not open that. Use the number shown, on any phone.',
};

function isStorageFull(error: unknown): boolean {
  return /disk is full|no space|ENOSPC|quota/i.test(String(error));
}

/**
 * Runs `work` and gives null, or a message that the caller must show. The error itself may quote
 * the diary, so only its code is recorded.
 */
export async function attempt(
  code: ErrorCode,
  work: () => Promise<unknown>,
): Promise<string | null> {
  try {
    await work();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    telemetry.record({ type: 'error', code });
    return FAILURE_WORDS[code] + (isStorageFull(error) ? ' The device’s storage is full.' : '');
  }
}
