import { desc, eq, max, ne } from 'drizzle-orm';

import type { InspectionType } from '../domain/inspectionType';
import type { Inspector } from '../domain/inspector';

import type { Db } from './database';
import { inspections } from './schema';

/** Lists the inspectors of `type` first, and then the most recent first. */
export async function listInspectors(
  db: Db,
  type: InspectionType,
  excludedInspectionId?: string,
): Promise<Inspector[]> {
  const { inspectorName, inspectorCompany, inspectorRegNo } = inspections;
  return db
    .select({ inspectorName, inspectorCompany, inspectorRegNo })
    .from(inspections)
    .where(
      excludedInspectionId === undefined ? undefined : ne(inspections.id, excludedInspectionId),
    )
    .groupBy(inspectorName, inspectorCompany, inspectorRegNo)
    .orderBy(desc(max(eq(inspections.type, type))), desc(max(inspections.inspectionDate)));
}
