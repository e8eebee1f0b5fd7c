import { Refusal } from '../lib/refusal';
import { telemetry } from '../services/telemetry/telemetryService';
import type { ErrorCode } from '../types/telemetry';
import { useNoticeStore, withdrawProblem } from './noticeStore';

const FAILURE_WORDS: Record<ErrorCode, string> = {
  startup: 'The diary’s storage could not be opened or updated. Nothing in it was changed.',
  crash: 'The app hit an unexpected error.',
  load: 'Part of the app did not load. Check the connection and reload. Your diary is not affected.',
  read: 'The diary could not be read just now. Nothing was changed.',
  save: 'Could not save to this device. What you entered is still here.',
  keepUnsaved: 'Your unsaved changes could not be stored. Save before you close the app.',
  discard: 'The changes could not be discarded. They are still here.',
  delete: 'Could not delete. Nothing was changed.',
  changeItem: 'The change could not be saved to this device.',
  print: 'The report could not be printed.',
  share: 'The PDF could not be shared.',
  billing: 'The store could not complete the request. Nothing was changed.',
  lockRead: 'The lock could not be read from secure storage, so the diary stays locked.',
  lockCount:
    'The PIN was not checked, because this try could not be recorded. Free some space on this device and try again.',
  lockWrite: 'Could not write to secure storage. The lock was not changed.',
  biometrics: 'Face or fingerprint unlock did not start. Use your PIN.',
  export: 'The backup could not be made or shared.',
  restore: 'The backup could not be restored. Your data was not changed.',
  erase: 'The diary could not be erased. Nothing was changed.',
  cleanUp: 'Some leftover data could not be cleared from this device.',
  protection: 'The device did not apply a privacy setting. Restart the app to try again.',
  offline: 'This browser could not keep a copy of the app, so it needs a connection to start.',
  install: 'The browser could not install the app. Try from its own menu.',
  crisisLink: 'This device could not open that. Use the number shown, on any phone.',
};

const STORAGE_FULL = 'Storage is full. Free some space, then try again.';

function isStorageFull(error: unknown): boolean {
  return /disk is full|no space|ENOSPC|quota/i.test(String(error));
}

/**
 * Runs `work` and gives null, or a message that the caller must show. The error itself may quote
 * the diary, so only its code is recorded, and only a development build shows it.
 */
export async function attempt(
  code: ErrorCode,
  work: () => Promise<unknown>,
): Promise<string | null> {
  try {
    await work();
    withdrawProblem(code);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    telemetry.record({ type: 'error', code });
    // eslint-disable-next-line no-console -- Stripped from release builds.
    if (__DEV__) console.error(`${code} failed:`, error);
    return isStorageFull(error) && code !== 'lockCount'
      ? `${STORAGE_FULL} ${FAILURE_WORDS[code]}`
      : FAILURE_WORDS[code];
  }
}

/** For work with no place of its own on screen. */
export async function attemptOrNotify(
  code: ErrorCode,
  work: () => Promise<unknown>,
): Promise<void> {
  // Taken first, so that a failure is never shown in a later diary.
  const { show } = useNoticeStore.getState();
  const text = await attempt(code, work);
  if (text) show({ tone: 'problem', text, code });
}
