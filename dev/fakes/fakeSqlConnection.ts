import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqlValue } from '../../src/device/sqlConnection';

/** Compiling the WebAssembly takes real time, which fake timers do not skip. */
export const sqlJsPromise = initSqlJs();

function toSqlValue(value: SqlValue | Uint8Array): SqlValue {
  if (typeof value === 'object' && value !== null) throw new Error('Unsupported column type: BLOB');
  return value;
}

/** Real SQLite, compiled to WebAssembly, with its database in memory. */
export class FakeSqlConnection implements SqlConnection {
  statementCount = 0;
  private readonly database: Promise<Database> = sqlJsPromise.then((sqlJs) => new sqlJs.Database());

  async executeSql(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
    this.statementCount += 1;
    const statement = (await this.database).prepare(sql, params);
    try {
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get().map(toSqlValue));
      return rows;
    } finally {
      statement.free();
    }
  }
}
