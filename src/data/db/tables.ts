import type { SQLiteBindValue } from 'expo-sqlite';
import type { Sql } from './connection';

/** SQLite takes many times a JSON text's size to read it, and in a browser has 2 GB in all. */
const BATCH_CHARACTERS = 1_000_000;

/** A table's columns are its row type's fields in snake_case. */
export interface Table<Row> {
  name: string;
  fields: (keyof Row & string)[];
  /** Stored as 0 and 1. */
  flags: (keyof Row & string)[];
}

function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

export async function selectRows<Row>(
  sql: Sql,
  { name, fields, flags }: Table<Row>,
  clauses: string,
  params: SQLiteBindValue[] = [],
): Promise<Row[]> {
  const columns = fields.map((field) => `${columnOf(field)} AS ${field}`).join(', ');
  const rows = await sql.getAllAsync<Record<string, unknown>>(
    `SELECT ${columns} FROM ${name} ${clauses}`,
    params,
  );
  for (const flag of flags) {
    for (const row of rows) if (row[flag] !== null) row[flag] = row[flag] === 1;
  }
  return rows as Row[];
}

/** The rows as JSON lists of about `BATCH_CHARACTERS` each. */
function jsonBatches(rows: unknown[][]): string[] {
  const batches: string[][] = [];
  let size = Infinity;
  for (const row of rows) {
    const json = JSON.stringify(row);
    if (size + json.length > BATCH_CHARACTERS) {
      batches.push([]);
      size = 0;
    }
    batches[batches.length - 1]!.push(json);
    size += json.length;
  }
  return batches.map((batch) => `[${batch.join()}]`);
}

/** Many rows to a statement: a statement per row is some fifty times slower. */
export async function insertRows<Row>(
  sql: Sql,
  { name, fields }: Table<Row>,
  rows: Row[],
  onConflict = '',
): Promise<void> {
  const values = fields.map((_, index) => `value ->> ${index}`).join(', ');
  // "WHERE true" lets SQLite tell ON CONFLICT from a join's ON.
  const source = `INSERT INTO ${name} (${fields.map(columnOf).join(', ')})
     SELECT ${values} FROM json_each(?) WHERE true ${onConflict}`;
  for (const batch of jsonBatches(rows.map((row) => fields.map((field) => row[field])))) {
    await sql.runAsync(source, [batch]);
  }
}
