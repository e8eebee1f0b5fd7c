const SQLITE_FOLDER = 'expo-sqlite';
const NOTICE_AFTER_MS = 600;
const RETRY_MS = 25;

let tabLock: Promise<void> | null = null;

/** Held until the tab closes. */
function holdTabLock(): Promise<void> {
  return new Promise((onHeld, onFailed) => {
    navigator.locks.request('diary-database', () => new Promise(() => onHeld())).catch(onFailed);
  });
}

async function isWritable(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return false;
    throw error;
  }
}

async function areFilesFree(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(SQLITE_FOLDER, { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const handle of folder.values()) if (handle.kind === 'file') files.push(handle);
  return (await Promise.all(files.map(isWritable))).every(Boolean);
}

/**
 * expo-sqlite never recovers from opening files that another tab, or the worker of a page that is
 * closing, still holds. So wait for both before the first open.
 */
export async function claimStorage(onOpenElsewhere: () => void): Promise<void> {
  const notice = setTimeout(onOpenElsewhere, NOTICE_AFTER_MS);
  try {
    await (tabLock ??= holdTabLock());
    while (!(await areFilesFree())) await new Promise((retry) => setTimeout(retry, RETRY_MS));
  } finally {
    clearTimeout(notice);
  }
}
