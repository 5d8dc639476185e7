import { type DraftChanges, isSignedContentChanged } from '../domain/draftContent';
import type { InspectionDetails } from '../domain/inspection';
import {
  deleteChecklistItemRow,
  insertChecklistItems,
  updateChecklistItems,
} from '../storage/checklistItemRepository';
import { markContentEdited, updateInspection } from '../storage/inspectionRepository';

import { deleteWithFiles } from './recordFiles';
import type { Services } from './services';

export function writeDraftChanges(
  { database }: Services,
  inspectionId: string,
  changes: DraftChanges,
  signedDetails: InspectionDetails,
): Promise<void> {
  return database.write(async (db) => {
    if (isSignedContentChanged(changes, signedDetails)) await markContentEdited(db, inspectionId);
    await updateInspection(db, inspectionId, changes.details);
    await insertChecklistItems(db, changes.addedItems);
    await updateChecklistItems(db, changes.updatedItems);
  });
}

/** Deletes the item with its photos and their files. */
export function deleteChecklistItem(
  services: Services,
  inspectionId: string,
  itemId: string,
): Promise<void> {
  return deleteWithFiles(services, async (db) => {
    await markContentEdited(db, inspectionId);
    return deleteChecklistItemRow(db, itemId);
  });
}
