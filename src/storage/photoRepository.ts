import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from './database';
import { checklistItems, photos } from './schema';
import type { Photo } from '../domain/photo';

export async function listPhotos(db: Db, inspectionId: string): Promise<Photo[]> {
  return db
    .select(getTableColumns(photos))
    .from(photos)
    .innerJoin(checklistItems, eq(checklistItems.id, photos.itemId))
    .where(eq(checklistItems.inspectionId, inspectionId))
    .orderBy(photos.takenAt, sql`${photos}.rowid`);
}
