import { updateInspection } from '../storage/inspectionRepository';

import type { Services } from './services';

/** Also tracks an archived draft again, or completing a renewal would leave no current record. */
export function completeInspection({ database }: Services, inspectionId: string): Promise<void> {
  return database.write((db) =>
    updateInspection(db, inspectionId, { state: 'complete', archivedAt: null }),
  );
}
