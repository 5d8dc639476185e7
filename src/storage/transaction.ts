import type { SqlConnection } from '../device/sqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN', []);
  try {
    const result = await task();
    await connection.executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails. Keep the first error.
    await Promise.allSettled([connection.executeSql('ROLLBACK', [])]);
    throw error;
  }
}
