import type { Db } from './database';
import { deliveries } from './schema';
import type { Delivery } from '../domain/delivery';

export async function listDeliveries(db: Db): Promise<Delivery[]> {
  return db.select().from(deliveries);
}
