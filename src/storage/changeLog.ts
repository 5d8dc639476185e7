// Triggers log which inspections have changed, so that no writer has to report its changes. The log
// is a temporary table, which expo-sqlite keeps in memory: it is no part of the stored schema.
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SqlConnection } from '../device/sqlConnection';

export const changeLog = sqliteTable('change_log', { inspectionId: text().notNull() });

const TRIGGERS = [
  { event: 'INSERT ON inspections', inspectionId: 'new.id' },
  { event: 'UPDATE ON inspections', inspectionId: 'new.id' },
  { event: 'DELETE ON inspections', inspectionId: 'old.id' },
  { event: 'INSERT ON checklist_items', inspectionId: 'new.inspection_id' },
  { event: 'UPDATE ON checklist_items', inspectionId: 'new.inspection_id' },
  { event: 'DELETE ON checklist_items', inspectionId: 'old.inspection_id' },
];

export async function createChangeLog(connection: SqlConnection): Promise<void> {
  await connection.executeSql(
    'CREATE TEMP TABLE IF NOT EXISTS change_log (inspection_id TEXT NOT NULL)',
    [],
  );
  for (const [triggerIndex, { event, inspectionId }] of TRIGGERS.entries()) {
    await connection.executeSql(
      `CREATE TEMP TRIGGER IF NOT EXISTS log_change_${triggerIndex} AFTER ${event}
       BEGIN INSERT INTO change_log VALUES (${inspectionId}); END`,
      [],
    );
  }
}
