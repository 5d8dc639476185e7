import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

// The widest table has 23 columns, and SQLite allows 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none, in batches. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await db.insert(table).values(rows.slice(offset, offset + ROWS_PER_STATEMENT));
  }
}
