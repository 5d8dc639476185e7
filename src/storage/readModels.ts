// Reads that span several tables. Each takes a fixed number of statements.
import { eq } from 'drizzle-orm';

import { listAttachments } from './attachmentRepository';
import { listChecklistItems } from './checklistItemRepository';
import type { Db } from './database';
import { listDeliveries } from './deliveryRepository';
import { listInspectionSummaries } from './inspectionRepository';
import { listPhotos } from './photoRepository';
import { listProperties } from './propertyRepository';
import { inspections, properties, units } from './schema';
import { listUnits } from './unitRepository';
import type { CalendarDate } from '../domain/dates';
import { createPortfolio, type Portfolio } from '../domain/portfolio';
import type { InspectionRecord } from '../domain/records';

export async function readPortfolio(db: Db, today: CalendarDate): Promise<Portfolio> {
  const rows = {
    properties: await listProperties(db),
    units: await listUnits(db),
    inspections: await listInspectionSummaries(db),
    deliveries: await listDeliveries(db),
  };
  return createPortfolio(rows, today);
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
