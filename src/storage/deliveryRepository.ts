import { eq, getTableColumns } from 'drizzle-orm';

import type { Delivery } from '../domain/delivery';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { selectAsJson } from './jsonRow';
import { deliveries } from './schema';

export async function listDeliveries(db: Db): Promise<Delivery[]> {
  const rows = await db
    .select({ delivery: selectAsJson(getTableColumns(deliveries)) })
    .from(deliveries);
  return rows.map((row) => row.delivery);
}

export async function insertDeliveries(db: Db, rows: readonly Delivery[]): Promise<void> {
  await insertRows(db, deliveries, rows);
}

export async function deleteDeliveryRow(db: Db, id: string): Promise<void> {
  await db.delete(deliveries).where(eq(deliveries.id, id));
}
