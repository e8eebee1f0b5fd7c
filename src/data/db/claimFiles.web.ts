import { TAB_LOCK } from './otherTabs.web';

const SQLITE_FOLDER = 'expo-sqlite';
const RETRY_MS = 25;

/** TypeScript's DOM types leave out what only a worker has. */
interface FileInWorker extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

/** Held until the tab closes. */
function holdTabLock(): Promise<void> {
  return new Promise((onHeld, onFailed) => {
    navigator.locks.request(TAB_LOCK, () => new Promise(() => onHeld())).catch(onFailed);
  });
}

async function isFree(file: FileInWorker): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return true;
  } catch (error) {
    // Safari's name for a file in use is the second.
    const inUse = ['NoModificationAllowedError', 'InvalidStateError'];
    if (error instanceof DOMException && inUse.includes(error.name)) return false;
    throw error;
  }
}

async function areFilesFree(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(SQLITE_FOLDER, { create: true });
  const files: FileInWorker[] = [];
  for await (const handle of folder.values())
    if (handle.kind === 'file') files.push(handle as FileInWorker);
  return (await Promise.all(files.map(isFree))).every(Boolean);
}

/**
 * expo-sqlite never recovers from opening files that another tab, or the worker of a page that is
 * closing, still holds, so its worker waits for both. There the wait is not held up by drawing.
 */
export async function claimFiles(): Promise<void> {
  await holdTabLock();
  while (!(await areFilesFree())) await new Promise((retry) => setTimeout(retry, RETRY_MS));
}
