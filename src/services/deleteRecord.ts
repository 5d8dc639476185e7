import type { Db } from '../storage/database';
import { deleteInspectionRow } from '../storage/inspectionRepository';
import { deletePropertyRow } from '../storage/propertyRepository';
import { listStoredFiles, type RecordScope } from '../storage/storedFiles';
import { deleteUnitRow } from '../storage/unitRepository';

import { deleteWithFiles } from './recordFiles';
import { removeFromChain } from './renewalLinks';
import type { Services } from './services';

async function deleteInspectionFromChain(db: Db, id: string): Promise<void> {
  await removeFromChain(db, id);
  await deleteInspectionRow(db, id);
}

const ROW_DELETERS = {
  property: deletePropertyRow,
  unit: deleteUnitRow,
  inspection: deleteInspectionFromChain,
};

/** Deletes a property, unit or inspection with every row and file that belongs to it. */
export function deleteRecord(services: Services, scope: RecordScope): Promise<void> {
  return deleteWithFiles(services, async (db) => {
    const files = await listStoredFiles(db, scope);
    await ROW_DELETERS[scope.kind](db, scope.id);
    return files;
  });
}
