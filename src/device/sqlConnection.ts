export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, and returns its rows as arrays of column values. */
  executeSql(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
