// Metro hands this to expo-sqlite's web worker in place of its own file pool, which lets the
// browser's exceptions fly through SQLite's C code. After one, such as a full disk's, the connection
// is wrecked until a reload. Told by a result code, SQLite rolls back and carries on.
// eslint-disable-next-line import/no-unresolved -- Named in metro.config.js.
import { AccessHandlePoolVFS as ThrowingPool } from 'expo-sqlite-file-pool';
import { claimFiles } from './claimFiles.web';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const POOL_FILES = 6;

const FILE_CALLS = ['jRead', 'jWrite', 'jTruncate', 'jSync', 'jFileSize', 'jClose', 'jDelete'];

for (const name of FILE_CALLS) {
  const call = ThrowingPool.prototype[name]!;
  ThrowingPool.prototype[name] = function (...args) {
    try {
      return call.apply(this, args);
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      return isFull ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

const claim = claimFiles();

export const AccessHandlePoolVFS = {
  async create(name: string, module: unknown) {
    await claim;
    const pool = await ThrowingPool.create(name, module);
    // It fills only an empty pool. One cut short by a full disk would never have room for a journal.
    await pool.addCapacity(POOL_FILES - pool.getCapacity());
    return pool;
  },
};
