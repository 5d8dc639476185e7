import { compareDates } from './dates';
import type { InspectionType } from './inspectionType';
import type { InspectionEntry } from './portfolio';
import type { InspectionStatus } from './status';

export type StatusFilter = InspectionStatus | 'attention' | 'all';

export interface InspectionFilters {
  status: StatusFilter;
  type: InspectionType | 'all';
  /** Null matches every property. */
  propertyId: string | null;
}

export const EMPTY_FILTERS: InspectionFilters = { status: 'all', type: 'all', propertyId: null };

export function hasActiveFilter({ status, type, propertyId }: InspectionFilters): boolean {
  return status !== 'all' || type !== 'all' || propertyId !== null;
}

/** True for a current inspection that is overdue or expiring, whatever its badge says. */
export function isDue({ isCurrent, dateStatus }: InspectionEntry): boolean {
  return isCurrent && (dateStatus === 'overdue' || dateStatus === 'expiring');
}

function matchesStatus(inspection: InspectionEntry, status: StatusFilter): boolean {
  switch (status) {
    case 'all':
      return true;
    case 'attention':
      return isDue(inspection) || inspection.status === 'failed';
    // These two go by date alone, so they include drafts and failed inspections.
    case 'overdue':
    case 'expiring':
      return inspection.isCurrent && inspection.dateStatus === status;
    default:
      return inspection.status === status;
  }
}

/** Current inspections by expiry, undated ones last. The others follow in their given order. */
export function sortByExpiry(inspections: readonly InspectionEntry[]): InspectionEntry[] {
  const currentInspections = inspections
    .filter((inspection) => inspection.isCurrent)
    .sort((first, second) => compareDates(first.expiryDate, second.expiryDate));
  return [...currentInspections, ...inspections.filter((inspection) => !inspection.isCurrent)];
}

/** The Dashboard's counts and the Inspection List both come from here, so they always agree. */
export function filterInspections(
  inspections: readonly InspectionEntry[],
  filters: Partial<InspectionFilters>,
): InspectionEntry[] {
  const { status, type, propertyId } = { ...EMPTY_FILTERS, ...filters };
  return inspections.filter(
    (inspection) =>
      matchesStatus(inspection, status) &&
      (type === 'all' || inspection.type === type) &&
      (propertyId === null || inspection.propertyId === propertyId),
  );
}
