// A chain is the year-to-year history of one record. Each record names its predecessor.
import { indexById } from './collections';
import { compareDates } from './dates';
import type { Inspection, InspectionSubject } from './inspection';
import type { InspectionEntry, Portfolio } from './portfolio';

export type ChainRecord = Pick<
  Inspection,
  'id' | 'supersedesInspectionId' | 'inspectionDate' | 'state'
>;

export type ChainLink = Pick<Inspection, 'id' | 'supersedesInspectionId'>;

/** Returns the chain that contains `id`, oldest first, or an empty array for an unknown `id`. */
export function findChain<Item extends ChainLink>(records: readonly Item[], id: string): Item[] {
  const recordsById: Map<string | null, Item> = indexById(records);
  const successorsById = new Map(records.map((record) => [record.supersedesInspectionId, record]));

  const chain: Item[] = [];
  let earlier = recordsById.get(id);
  while (earlier && !chain.includes(earlier)) {
    chain.unshift(earlier);
    earlier = recordsById.get(earlier.supersedesInspectionId);
  }
  let later = successorsById.get(id);
  while (later && !chain.includes(later)) {
    chain.push(later);
    later = successorsById.get(later.id);
  }
  return chain;
}

/** Records with the same inspection date keep their order. */
export function sortChainByDate(chain: readonly ChainRecord[]): ChainRecord[] {
  return [...chain].sort((first, second) =>
    compareDates(first.inspectionDate, second.inspectionDate),
  );
}

/** Returns the links that must change for the records to form one chain in the given order. */
export function listChangedLinks(chain: readonly ChainLink[]): ChainLink[] {
  return chain.flatMap(({ id, supersedesInspectionId }, recordIndex) => {
    const predecessorId = chain[recordIndex - 1]?.id ?? null;
    return predecessorId === supersedesInspectionId
      ? []
      : [{ id, supersedesInspectionId: predecessorId }];
  });
}

/** Returns the draft at the end of the chain, which Renew opens instead of creating another. */
export function findPendingDraft<Item extends ChainRecord>(chain: readonly Item[]): Item | null {
  const lastRecord = chain.at(-1);
  return lastRecord?.state === 'draft' ? lastRecord : null;
}

function listPropertyInspections(portfolio: Portfolio, propertyId: string): InspectionEntry[] {
  return portfolio.propertiesById.get(propertyId)?.inspections ?? [];
}

/** Returns the inspection's chain, oldest first. An unlinked inspection is a chain of one. */
export function listHistory(portfolio: Portfolio, inspection: InspectionEntry): InspectionEntry[] {
  return findChain(listPropertyInspections(portfolio, inspection.propertyId), inspection.id);
}

function hasSameSubject(first: InspectionSubject, second: InspectionSubject): boolean {
  return (
    first.unitId === second.unitId &&
    first.isCommonAreaOnly === second.isCommonAreaOnly &&
    first.type === second.type &&
    first.customTypeName?.toLowerCase() === second.customTypeName?.toLowerCase()
  );
}

/**
 * Returns the current records whose chain an unlinked inspection could join: one per chain,
 * soonest expiry first.
 */
export function listLinkCandidates(
  portfolio: Portfolio,
  inspection: InspectionEntry,
): InspectionEntry[] {
  if (listHistory(portfolio, inspection).length > 1) return [];

  const candidates = listPropertyInspections(portfolio, inspection.propertyId).filter(
    (other) =>
      other.isCurrent &&
      (other.state === 'complete' || other.expiryDate !== null) &&
      other.inspectionDate !== inspection.inspectionDate &&
      hasSameSubject(other, inspection),
  );
  return candidates
    .filter((candidate) => !candidates.some(({ id }) => id === candidate.supersedesInspectionId))
    .sort((first, second) => compareDates(first.expiryDate, second.expiryDate));
}

/** An inspection replaces an earlier record, and is history for a later one. */
export function getLinkKind(
  inspection: InspectionEntry,
  candidate: InspectionEntry,
): 'replace' | 'history' {
  return inspection.inspectionDate > candidate.inspectionDate ? 'replace' : 'history';
}

export function canRenew(inspection: InspectionEntry): boolean {
  return inspection.isCurrent && inspection.state === 'complete';
}
