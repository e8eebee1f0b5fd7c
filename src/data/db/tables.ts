import type { SQLiteBindValue } from 'expo-sqlite';
import type { Sql } from './connection';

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

/** One statement for all the rows: a statement per row is some fifty times slower. */
export async function insertRows<Row>(
  sql: Sql,
  { name, fields }: Table<Row>,
  rows: Row[],
  onConflict = '',
): Promise<void> {
  if (rows.length === 0) return;
  const values = fields.map((_, index) => `value ->> ${index}`).join(', ');
  // "WHERE true" lets SQLite tell ON CONFLICT from a join's ON.
  await sql.runAsync(
    `INSERT INTO ${name} (${fields.map(columnOf).join(', ')})
     SELECT ${values} FROM json_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows.map((row) => fields.map((field) => row[field])))],
  );
}
