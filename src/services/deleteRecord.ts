import { deleteWithFiles } from './recordFiles';
import type { Services } from './services';
import type { Db } from '../storage/database';
import {
  deleteInspectionRow,
  findSuccessorId,
  getInspection,
  updateInspection,
} from '../storage/inspectionRepository';
import { deletePropertyRow } from '../storage/propertyRepository';
import { listStoredFiles, type RecordScope } from '../storage/storedFiles';
import { deleteUnitRow } from '../storage/unitRepository';

/** Links the neighbors in the renewal chain, so that earlier records stay superseded. */
async function deleteInspectionFromChain(db: Db, id: string): Promise<void> {
  const { supersedesInspectionId } = await getInspection(db, id);
  const successorId = await findSuccessorId(db, id);
  await deleteInspectionRow(db, id);
  if (successorId !== null) await updateInspection(db, successorId, { supersedesInspectionId });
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
