import type { Inspection } from '../domain/inspection';
import { updateInspection } from '../storage/inspectionRepository';

import { useWrite } from './useWrite';

type TrackingChanges = Partial<Pick<Inspection, 'archivedAt' | 'remediatedDate'>>;

/** Archiving and repairs are not signed content, so they apply to complete inspections too. */
export function useUpdateTracking(
  inspectionId: string,
): (changes: TrackingChanges) => Promise<void> {
  return useWrite(({ database }, changes: TrackingChanges) =>
    database.write((db) => updateInspection(db, inspectionId, changes)),
  );
}
