import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { units } from './schema';
import { createTimestamp } from '../domain/dates';
import type { Unit } from '../domain/unit';

export async function listUnits(db: Db): Promise<Unit[]> {
  return db.select().from(units);
}

/** Inserts the unit, or updates the one with this id. */
export async function saveUnit(db: Db, unit: Omit<Unit, 'createdAt' | 'updatedAt'>): Promise<void> {
  const now = createTimestamp();
  await db
    .insert(units)
    .values({ ...unit, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: units.id, set: { ...unit, updatedAt: now } });
}

export async function deleteUnitRow(db: Db, id: string): Promise<void> {
  await db.delete(units).where(eq(units.id, id));
}
