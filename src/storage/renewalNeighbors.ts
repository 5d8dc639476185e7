import type { ChecklistItem } from '../domain/checklistItem';
import type { CalendarDate } from '../domain/dates';
import type { Inspection } from '../domain/inspection';

import { listChecklistItems } from './checklistItemRepository';
import type { Db } from './database';
import { findInspection, getInspection, readChain } from './inspectionRepository';

/** The records just before and after an inspection in its renewal chain. */
export interface RenewalNeighbors {
  predecessor: Inspection | null;
  predecessorItems: ChecklistItem[];
  successorDate: CalendarDate | null;
}

export async function readRenewalNeighbors(db: Db, id: string): Promise<RenewalNeighbors> {
  const { supersedesInspectionId: predecessorId } = await getInspection(db, id);
  const chain = await readChain(db, id);
  const successor = chain.find((record) => record.supersedesInspectionId === id);
  return {
    predecessor: predecessorId === null ? null : await findInspection(db, predecessorId),
    predecessorItems: predecessorId === null ? [] : await listChecklistItems(db, predecessorId),
    successorDate: successor?.inspectionDate ?? null,
  };
}
