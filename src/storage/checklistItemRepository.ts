import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { checklistItems } from './schema';
import type { ChecklistItem } from '../domain/checklistItem';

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
