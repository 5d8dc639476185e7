import { eq } from 'drizzle-orm';

import { createTimestamp } from '../domain/dates';
import type { Property, PropertyFields } from '../domain/property';

import type { Db } from './database';
import { properties } from './schema';

export async function listProperties(db: Db): Promise<Property[]> {
  return db.select().from(properties);
}

/** Inserts the property, or updates the one with this id. */
export async function saveProperty(db: Db, id: string, fields: PropertyFields): Promise<void> {
  const now = createTimestamp();
  await db
    .insert(properties)
    .values({ ...fields, id, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: properties.id, set: { ...fields, updatedAt: now } });
}

export async function deletePropertyRow(db: Db, id: string): Promise<void> {
  await db.delete(properties).where(eq(properties.id, id));
}
