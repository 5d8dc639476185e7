import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts } from '../domain/backup/backupSummary';
import type { Records } from '../domain/records';

import type { Db } from './database';
import { insertRows } from './insertRows';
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

export async function readAllRecords(db: Db): Promise<Records> {
  return {
    properties: await db.select().from(properties),
    units: await db.select().from(units),
    inspections: await db.select().from(inspections),
    checklistItems: await db.select().from(checklistItems),
    photos: await db.select().from(photos),
    templates: await db.select().from(templates),
    landlord: await getLandlord(db),
    attachments: await db.select().from(attachments),
    deliveries: await db.select().from(deliveries),
  };
}

export async function replaceAllRecords(db: Db, records: Records): Promise<void> {
  // A renewal may come before its predecessor. The pragma lasts until the transaction ends.
  await db.run(sql`PRAGMA defer_foreign_keys = ON`);
  // Cascades to every other table.
  await db.delete(properties);
  await db.delete(templates);

  await insertRows(db, properties, records.properties);
  await insertRows(db, units, records.units);
  await insertRows(db, inspections, records.inspections);
  await insertRows(db, checklistItems, records.checklistItems);
  await insertRows(db, photos, records.photos);
  await insertRows(db, templates, records.templates);
  await insertRows(db, attachments, records.attachments);
  await insertRows(db, deliveries, records.deliveries);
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
