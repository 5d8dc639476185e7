// Every change rewrites a whole chain from a list of distinct records, so it cannot make a cycle
// or give a record two successors.
import { sortChainByDate } from '../domain/renewalChain';
import type { Db } from '../storage/database';
import { readChain, saveChain, updateInspection } from '../storage/inspectionRepository';

/** Merges the inspection into the chain of `chainMemberId`, at the index that its date gives. */
export async function insertIntoChain(db: Db, id: string, chainMemberId: string): Promise<void> {
  const chain = await readChain(db, chainMemberId);
  if (chain.some((record) => record.id === id)) return;
  await saveChain(db, sortChainByDate([...chain, ...(await readChain(db, id))]));
}

/** Links the inspection's neighbors to each other, so that earlier records stay superseded. */
export async function removeFromChain(db: Db, id: string): Promise<void> {
  const remainingRecords = (await readChain(db, id)).filter((record) => record.id !== id);
  await updateInspection(db, id, { supersedesInspectionId: null });
  await saveChain(db, remainingRecords);
}
