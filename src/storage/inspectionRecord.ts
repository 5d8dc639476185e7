import { eq } from 'drizzle-orm';

import type { InspectionRecord } from '../domain/records';

import { listAttachments } from './attachmentRepository';
import { listChecklistItems } from './checklistItemRepository';
import type { Db } from './database';
import { listPhotos } from './photoRepository';
import { inspections, properties, units } from './schema';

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
