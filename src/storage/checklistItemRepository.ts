import { eq } from 'drizzle-orm';

import type { ChecklistItem } from '../domain/checklistItem';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { checklistItems, photos } from './schema';
import type { StoredFile } from './storedFiles';

export async function listChecklistItems(db: Db, inspectionId: string): Promise<ChecklistItem[]> {
  return db
    .select()
    .from(checklistItems)
    .where(eq(checklistItems.inspectionId, inspectionId))
    .orderBy(checklistItems.order);
}

export async function insertChecklistItems(db: Db, items: ChecklistItem[]): Promise<void> {
  await insertRows(db, checklistItems, items);
}

export async function updateChecklistItems(db: Db, items: ChecklistItem[]): Promise<void> {
  for (const { id, order, text, result, note } of items) {
    await db
      .update(checklistItems)
      .set({ order, text, result, note })
      .where(eq(checklistItems.id, id));
  }
}

/** Returns the files of the photo rows that went with the item. */
export async function deleteChecklistItemRow(db: Db, id: string): Promise<StoredFile[]> {
  const photoRows = await db
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(eq(photos.itemId, id));
  await db.delete(checklistItems).where(eq(checklistItems.id, id));
  return photoRows.map(({ fileName }) => ({ directory: 'photos', fileName }));
}
