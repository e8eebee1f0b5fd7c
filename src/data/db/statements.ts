import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';

export interface Sql {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, params?: SQLiteBindParams) => Promise<void>;
  getAllAsync: <Row>(source: string, params?: SQLiteBindParams) => Promise<Row[]>;
  getFirstAsync: <Row>(source: string, params?: SQLiteBindParams) => Promise<Row | null>;
}

/**
 * expo-sqlite's shorthands, but a failed statement throws its own error. Theirs throws the error of
 * the clean-up, which in a browser names no cause, so a full disk would look like any other fault.
 */
export function statementsOn(db: SQLiteDatabase): Sql {
  async function query<Row, Result>(
    source: string,
    params: SQLiteBindParams = [],
    read: (rows: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await db.prepareAsync(source);
    let result: Result;
    try {
      result = await read(await statement.executeAsync<Row>(params));
    } catch (error) {
      // Finalizing a failed statement only reports that failure again.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    await statement.finalizeAsync();
    return result;
  }

  return {
    execAsync: (source) => db.execAsync(source),
    runAsync: (source, params) => query(source, params, async () => {}),
    getAllAsync: <Row>(source: string, params?: SQLiteBindParams) =>
      query<Row, Row[]>(source, params, (rows) => rows.getAllAsync()),
    getFirstAsync: <Row>(source: string, params?: SQLiteBindParams) =>
      query<Row, Row | null>(source, params, (rows) => rows.getFirstAsync()),
  };
}
