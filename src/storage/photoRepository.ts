import { count, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Photo } from '../domain/photo';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { checklistItems, photos } from './schema';

export async function listPhotos(db: Db, inspectionId: string): Promise<Photo[]> {
  return db
    .select(getTableColumns(photos))
    .from(photos)
    .innerJoin(checklistItems, eq(checklistItems.id, photos.itemId))
    .where(eq(checklistItems.inspectionId, inspectionId))
    .orderBy(photos.takenAt, sql`${photos}.rowid`);
}

/** Returns null when the item does not exist. */
export async function countItemPhotos(db: Db, itemId: string): Promise<number | null> {
  const [row] = await db
    .select({ photoCount: count(photos.id) })
    .from(checklistItems)
    .leftJoin(photos, eq(photos.itemId, checklistItems.id))
    .where(eq(checklistItems.id, itemId))
    .groupBy(checklistItems.id);
  return row?.photoCount ?? null;
}

export async function insertPhotos(db: Db, rows: readonly Photo[]): Promise<void> {
  await insertRows(db, photos, rows);
}

export async function deletePhotoRow(db: Db, id: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, id));
}
