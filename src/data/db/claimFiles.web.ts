import { TAB_LOCK } from './otherTabs.web';

const RETRY_MS = 25;
// Safari's name is the second.
const FILE_IN_USE = ['NoModificationAllowedError', 'InvalidStateError'];

/** TypeScript's DOM types leave out what only a worker has. */
interface FileInWorker extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<unknown>;
}

/** Held until the tab closes. */
function holdTabLock(): Promise<void> {
  return new Promise((onHeld, onFailed) => {
    navigator.locks.request(TAB_LOCK, () => new Promise(() => onHeld())).catch(onFailed);
  });
}

/** A closing page gives up the lock a moment before its files. */
function waitForFilesInUse(): void {
  const files = FileSystemFileHandle.prototype as FileInWorker;
  const open = files.createSyncAccessHandle;
  files.createSyncAccessHandle = async function () {
    for (;;) {
      try {
        return await open.call(this);
      } catch (error) {
        if (!(error instanceof DOMException && FILE_IN_USE.includes(error.name))) throw error;
        await new Promise((retry) => setTimeout(retry, RETRY_MS));
      }
    }
  };
}

/** expo-sqlite never recovers from opening files that another tab holds, so its worker waits. */
export function claimFiles(): Promise<void> {
  waitForFilesInUse();
  return holdTabLock();
}
