import { count, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts } from '../domain/backup/backupSummary';
import type { Records } from '../domain/records';

import type { Db } from './database';
import { readTable } from './jsonRow';
import { getLandlord, saveLandlord } from './landlordRepository';
import {
  attachments,
  checklistItems,
  deliveries,
  inspections,
  photos,
  properties,
  templates,
  units,
} from './schema';

// Bounds the JSON text that is in memory at a time.
const ROWS_PER_STATEMENT = 500;

/**
 * Passes the rows as one JSON parameter, which SQLite unpacks natively. Drizzle's `values`
 * builds a parameter for each column of each row, which is slow without a JIT.
 */
async function loadTable<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  // `->>` returns a boolean as an integer, and an array or object as JSON text, as they are stored.
  const fields = Object.keys(getTableColumns(table)).map((name) => sql`value ->> ${name}`);
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT));
    // Materialized as JSONB, or SQLite would print and parse a row again for each of its fields.
    await db.insert(table).select(sql`
      WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${json}))
      SELECT ${sql.join(fields, sql`, `)} FROM batch
    `);
  }
}

export async function readAllRecords(db: Db): Promise<Records> {
  return {
    properties: await readTable(db, properties),
    units: await readTable(db, units),
    inspections: await readTable(db, inspections),
    checklistItems: await readTable(db, checklistItems),
    photos: await readTable(db, photos),
    templates: await readTable(db, templates),
    landlord: await getLandlord(db),
    attachments: await readTable(db, attachments),
    deliveries: await readTable(db, deliveries),
  };
}

export async function replaceAllRecords(db: Db, records: Records): Promise<void> {
  // A renewal may come before its predecessor. The pragma lasts until the transaction ends.
  await db.run(sql`PRAGMA defer_foreign_keys = ON`);
  // Cascades to every other table.
  await db.delete(properties);
  await db.delete(templates);

  await loadTable(db, properties, records.properties);
  await loadTable(db, units, records.units);
  await loadTable(db, inspections, records.inspections);
  await loadTable(db, checklistItems, records.checklistItems);
  await loadTable(db, photos, records.photos);
  await loadTable(db, templates, records.templates);
  await loadTable(db, attachments, records.attachments);
  await loadTable(db, deliveries, records.deliveries);
  await saveLandlord(db, records.landlord);
}

async function countRows(db: Db, table: SQLiteTable): Promise<number> {
  const [row] = await db.select({ rowCount: count() }).from(table);
  return row?.rowCount ?? 0;
}

export async function readRecordCounts(db: Db): Promise<RecordCounts> {
  return {
    properties: await countRows(db, properties),
    units: await countRows(db, units),
    inspections: await countRows(db, inspections),
    photos: await countRows(db, photos),
    attachments: await countRows(db, attachments),
  };
}
