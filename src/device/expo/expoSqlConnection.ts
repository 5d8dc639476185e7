import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sqlConnection';

const DATABASE_NAME = 'certday.db';

function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async executeSql(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

/**
 * Returns a function that opens the database once, and again only after a failed attempt. Handles
 * to one file share a native connection, which Android closes when any of them is collected.
 */
export function createSqlConnectionOpener(): () => Promise<SqlConnection> {
  let connection: Promise<SqlConnection> | null = null;

  return async () => {
    connection ??= openDatabaseAsync(DATABASE_NAME).then(createSqlConnection);
    try {
      return await connection;
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
