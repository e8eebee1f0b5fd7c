import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '../../lib/refusal';
import { claimStorage } from './claimStorage';
import { MIGRATIONS } from './migrations';

const FILE_NAME = 'diary.db';

// secure_delete overwrites deleted text. The journal stays a rollback one: a WAL keeps old pages.
// The cache, 32 MB at most, holds ten years, so a restore writes each page once.
const PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE; PRAGMA cache_size = -32000';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;
type Job<T> = (sql: Sql) => Promise<T>;

let database: SQLiteDatabase | null = null;
let queue: Promise<unknown> = Promise.resolve();
let mayBeInTransaction = false;

/** Runs after a failed transaction, and again before the next job if the rollback failed too. */
async function rollBack(db: SQLiteDatabase): Promise<void> {
  if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
  mayBeInTransaction = false;
}

async function atomically<T>(db: SQLiteDatabase, job: Job<T>): Promise<T> {
  mayBeInTransaction = true;
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await job(db);
    await db.execAsync('COMMIT');
    mayBeInTransaction = false;
    return result;
  } catch (error) {
    await rollBack(db);
    throw error;
  }
}

// Overlapping transactions on one connection corrupt each other, so all use takes turns.
function takeTurn<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  const result = queue.then(async () => {
    if (!database) throw new Error('The database is not open');
    if (mayBeInTransaction) await rollBack(database);
    return job(database);
  });
  queue = Promise.allSettled([result]);
  return result;
}

export function withDatabase<T>(job: Job<T>): Promise<T> {
  return takeTurn(job);
}

export function inTransaction<T>(job: Job<T>): Promise<T> {
  return takeTurn((db) => atomically(db, job));
}

/** All pending migrations share one transaction, so a failure leaves the old database as it was. */
async function migrate(db: SQLiteDatabase): Promise<void> {
  const header = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (!header) throw new Error('The database reports no version');
  const version = header.user_version;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'This diary was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (version === MIGRATIONS.length) return;
  await atomically(db, async (sql) => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Safe to call again after a failure. */
export async function openDiaryDatabase(
  folder: string,
  onStep: (step: 'openElsewhere' | 'opening') => void,
): Promise<void> {
  if (!database) {
    await claimStorage(() => onStep('openElsewhere'));
    onStep('opening');
    database = await openDatabaseAsync(FILE_NAME, {}, folder);
  }
  await takeTurn(async (db) => {
    await db.execAsync(PRAGMAS);
    await migrate(db);
  });
}
