import type { SqlConnection } from '../device/sqlConnection';
import { AppError } from '../domain/errors';

import migrations from './migrations/statements.json';
import { runInTransaction } from './transaction';

/**
 * Applies the migrations after `PRAGMA user_version`, each in a transaction. Drizzle's migrator is
 * not used, because with foreign keys on, its table rebuilds delete child rows.
 */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeSql('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Unsupported schema: user_version=${storedVersion}, supported=${migrations.length}`,
    );
  }

  await connection.executeSql('PRAGMA foreign_keys = OFF', []);
  for (const [migrationIndex, statements] of migrations.entries()) {
    if (migrationIndex < storedVersion) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.executeSql(statement, []);
      }
      await connection.executeSql(`PRAGMA user_version = ${migrationIndex + 1}`, []);
    });
  }
  await connection.executeSql('PRAGMA foreign_keys = ON', []);
}
