import { eq } from 'drizzle-orm';

import type { Delivery } from '../domain/delivery';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { readTable } from './jsonRow';
import { deliveries } from './schema';

export async function listDeliveries(db: Db): Promise<Delivery[]> {
  return readTable(db, deliveries);
}

export async function insertDeliveries(db: Db, rows: readonly Delivery[]): Promise<void> {
  await insertRows(db, deliveries, rows);
}

export async function deleteDeliveryRow(db: Db, id: string): Promise<void> {
  await db.delete(deliveries).where(eq(deliveries.id, id));
}
