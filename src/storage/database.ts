import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../device/sqlConnection';
import { TaskQueue } from '../domain/taskQueue';

import { createChangeLog } from './changeLog';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** The query builder that repositories take. Valid only inside `read` or `write`. */
export type Db = SqliteRemoteDatabase;

type DbTask<Result> = (db: Db) => Promise<Result>;

/** Tasks run one at a time, so a task sees one consistent state and never an open transaction. */
export interface Database {
  read<Result>(task: DbTask<Result>): Promise<Result>;
  /** Runs the task in a transaction. */
  write<Result>(task: DbTask<Result>): Promise<Result>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.executeSql('PRAGMA journal_mode = WAL', []);
  await createChangeLog(connection);

  // Repositories never call Drizzle's `get()`, which expects a single row from this callback.
  const db = drizzle(
    async (sql, params: SqlValue[]) => ({ rows: await connection.executeSql(sql, params) }),
    undefined,
    { casing: 'snake_case' },
  );
  const queue = new TaskQueue();

  return {
    read: (task) => queue.run(() => task(db)),
    write: (task) => queue.run(() => runInTransaction(connection, () => task(db))),
  };
}
