import { and, eq, ne } from 'drizzle-orm';

import { createTimestamp } from '../domain/dates';
import { hasUnitWithLabel, type Tenant, type Unit, type UnitFields } from '../domain/unit';

import type { Db } from './database';
import { units } from './schema';

export async function listUnits(db: Db): Promise<Unit[]> {
  return db.select().from(units);
}

export interface UnitChange {
  id: string;
  propertyId: string;
  fields: UnitFields;
}

/** Inserts the unit, or updates the one with this id. Rejects a label that another unit has. */
export async function saveUnit(db: Db, { id, propertyId, fields }: UnitChange): Promise<void> {
  const otherUnits = await db
    .select({ label: units.label })
    .from(units)
    .where(and(eq(units.propertyId, propertyId), ne(units.id, id)));
  if (hasUnitWithLabel(otherUnits, fields.label)) {
    throw new Error(`Duplicate unit label: propertyId=${propertyId}, unitId=${id}`);
  }

  const now = createTimestamp();
  await db
    .insert(units)
    .values({ ...fields, id, propertyId, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: units.id, set: { ...fields, updatedAt: now } });
}

/** Sets `tenantChangedAt`, so that earlier deliveries stop counting. */
export async function replaceTenant(db: Db, id: string, tenant: Tenant): Promise<void> {
  const now = createTimestamp();
  await db
    .update(units)
    .set({ ...tenant, tenantChangedAt: now, updatedAt: now })
    .where(eq(units.id, id));
}

export async function deleteUnitRow(db: Db, id: string): Promise<void> {
  await db.delete(units).where(eq(units.id, id));
}
