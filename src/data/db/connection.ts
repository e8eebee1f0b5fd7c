import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '../../lib/refusal';
import type { StorageFaultKind } from '../../types/backup';
import { MIGRATIONS } from './migrations';
import { watchForOtherTab } from './otherTabs';
import { statementsOn, type Sql } from './statements';
import { faultIn, StorageFault } from './storageFaults';

export type { Sql };

const FILE_NAME = 'diary.db';

// secure_delete overwrites deleted text. The journal stays a rollback one: a WAL keeps old pages.
// The cache, 32 MB at most, holds ten years, so a restore writes each page once.
const PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE; PRAGMA cache_size = -32000';

type Job<T> = (sql: Sql) => Promise<T>;

let place: { folder: string | undefined } | null = null;
let database: SQLiteDatabase | null = null;
/** The same connection, once its file is in the newest format. */
let ready: SQLiteDatabase | null = null;
let fault: StorageFaultKind | null = null;
let queue: Promise<unknown> = Promise.resolve();
let mayBeInTransaction = false;

// Overlapping transactions on one connection corrupt each other, so all use takes turns.
function takeTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = queue.then(work).catch((error: unknown) => {
    const lasting = faultIn(error);
    fault = lasting?.kind ?? fault;
    throw lasting ?? error;
  });
  queue = Promise.allSettled([result]);
  return result;
}

/** Runs after a failed transaction, and again before the next job if the rollback failed too. */
async function rollBack(db: SQLiteDatabase): Promise<void> {
  if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
  mayBeInTransaction = false;
}

async function atomically<T>(db: SQLiteDatabase, job: Job<T>): Promise<T> {
  mayBeInTransaction = true;
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await job(statementsOn(db));
    await db.execAsync('COMMIT');
    mayBeInTransaction = false;
    return result;
  } catch (error) {
    await rollBack(db);
    throw error;
  }
}

async function readyDatabase(): Promise<SQLiteDatabase> {
  if (!ready) throw new Error('The database is not open');
  if (mayBeInTransaction) await rollBack(ready);
  return ready;
}

/** All pending migrations share one transaction, so a failure leaves the old database as it was. */
async function migrate(db: SQLiteDatabase): Promise<void> {
  const header = await statementsOn(db).getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (!header) throw new Error('The database reports no version');
  const version = header.user_version;
  if (version > MIGRATIONS.length) throw new StorageFault('newer');
  if (version === MIGRATIONS.length) return;
  await atomically(db, async (sql) => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function open(folder: string | undefined): Promise<SQLiteDatabase> {
  ready = fault = null;
  database ??= await openDatabaseAsync(FILE_NAME, {}, folder);
  if (mayBeInTransaction) await rollBack(database);
  await database.execAsync(PRAGMAS);
  await migrate(database);
  return (ready = database);
}

/** Safe to call again after a failure. */
export async function openDiaryDatabase(
  folder: string | undefined,
  onOpenElsewhere: () => void,
): Promise<void> {
  place ??= { folder };
  await takeTurn(() => open(folder)).finally(watchForOtherTab(onOpenElsewhere));
}

export function storageFault(): StorageFaultKind | null {
  return fault;
}

export function withDatabase<T>(job: Job<T>): Promise<T> {
  return takeTurn(async () => job(statementsOn(await readyDatabase())));
}

export function inTransaction<T>(job: Job<T>): Promise<T> {
  return takeTurn(async () => atomically(await readyDatabase(), job));
}

async function inNewFile<T>(job: Job<T>): Promise<T> {
  if (!place) throw new Error('The database has no folder yet');
  const { folder } = place;
  await database?.closeAsync();
  database = ready = null;
  await deleteDatabaseAsync(FILE_NAME, folder);
  try {
    return await atomically(await open(folder), job);
  } catch (cause) {
    ready = null;
    throw new Refusal(
      'The diary that would not open was removed, but its replacement could not be written. Check that the device has free space, then try again.',
      { cause },
    );
  }
}

/**
 * For a job that overwrites the whole diary, and so only once the user has agreed to lose it. A file
 * that is damaged or did not open is deleted first, since no statement could empty it.
 */
export function replaceContents<T>(job: Job<T>): Promise<T> {
  return takeTurn(async () => {
    if (!ready || fault) return inNewFile(job);
    try {
      return await atomically(await readyDatabase(), job);
    } catch (error) {
      if (!faultIn(error)) throw error;
      return inNewFile(job);
    }
  });
}
