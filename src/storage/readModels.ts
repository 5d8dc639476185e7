// Reads that span several tables. Each takes a fixed number of statements.
import { eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../domain/dates';
import { createPortfolio, type Portfolio } from '../domain/portfolio';
import type { InspectionRecord } from '../domain/records';

import { listAttachments } from './attachmentRepository';
import { listChecklistItems } from './checklistItemRepository';
import type { Db } from './database';
import { listDeliveries } from './deliveryRepository';
import { listInspectionSummaries } from './inspectionRepository';
import { listPhotos } from './photoRepository';
import { listProperties } from './propertyRepository';
import { inspections, properties, units } from './schema';
import { listUnits } from './unitRepository';

const lastReads = new WeakMap<Db, { changeCount: number; portfolio: Portfolio }>();

/** The number of rows that this connection has inserted, updated or deleted. */
async function readChangeCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(sql`SELECT total_changes()`);
  if (!row) throw new Error('No row returned: statement=total_changes');
  return row[0];
}

/**
 * Returns the same object until a row or the date changes, so that the screens and the reminders
 * share one read. Not for use in a transaction: a rollback does not lower the change count.
 */
export async function readPortfolio(db: Db, today: CalendarDate): Promise<Portfolio> {
  const changeCount = await readChangeCount(db);
  const lastRead = lastReads.get(db);
  if (lastRead?.changeCount === changeCount && lastRead.portfolio.today === today) {
    return lastRead.portfolio;
  }

  const rows = {
    properties: await listProperties(db),
    units: await listUnits(db),
    inspections: await listInspectionSummaries(db),
    deliveries: await listDeliveries(db),
  };
  const portfolio = createPortfolio(rows, today);
  lastReads.set(db, { changeCount, portfolio });
  return portfolio;
}

export async function findInspectionRecord(db: Db, id: string): Promise<InspectionRecord | null> {
  const [row] = await db
    .select({ inspection: inspections, property: properties, unit: units })
    .from(inspections)
    .innerJoin(properties, eq(properties.id, inspections.propertyId))
    .leftJoin(units, eq(units.id, inspections.unitId))
    .where(eq(inspections.id, id));
  if (!row) return null;

  return {
    ...row,
    items: await listChecklistItems(db, id),
    photos: await listPhotos(db, id),
    attachments: await listAttachments(db, id),
  };
}
