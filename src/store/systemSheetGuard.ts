import { Refusal } from '../lib/refusal';
import type { ShowSheet } from '../types/files';
import { useLockStore, watchForLock } from './lockStore';

function until(holds: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = useLockStore.subscribe(check);
    function check() {
      if (!holds()) return;
      stopWatching();
      resolve();
    }
    check();
  });
}

/**
 * Call before making a file; the result opens its share sheet or print dialog. Those draw over the
 * lock screen, so if the diary locked in between, whoever holds the phone now gets nothing.
 */
export function systemSheetGuard(): (show: ShowSheet) => Promise<void> {
  const hasLocked = watchForLock();
  return async (show) => {
    await until(() => useLockStore.getState().isInFront);
    if (hasLocked()) throw new Refusal('The diary locked before the file was ready. Try again.');
    // A sheet that the lock closes may never report back.
    await Promise.race([show(), until(hasLocked)]);
  };
}
