import { createTimestamp } from '../domain/dates';
import type { Drawing } from '../domain/signature';
import { getInspection, updateInspection } from '../storage/inspectionRepository';

import type { Services } from './services';

/** Signs a draft or a complete inspection, or removes the signature when `drawing` is null. */
export function setSignature(
  { database }: Services,
  { inspectionId, drawing }: { inspectionId: string; drawing: Drawing | null },
): Promise<void> {
  return database.write(async (db) => {
    const { id } = await getInspection(db, inspectionId);
    const signature = drawing && { ...drawing, signedAt: createTimestamp() };
    await updateInspection(db, id, { signature, editedAfterSigningAt: null });
  });
}
