import { groupBy } from './collections';
import { addDays, type CalendarDate, compareDates, toCalendarDate } from './dates';
import { compareLatestFirst, type Delivery } from './delivery';
import type { InspectionEntry, Portfolio } from './portfolio';
import { hasTenant, type Unit } from './unit';

const COPY_PERIOD_DAYS = 28;
const LATE_COPY_LISTING_DAYS = 60;

export interface CopyDeadline {
  dueDate: CalendarDate;
  /** The tenant changed on or after the inspection date, so the copy was due at once. */
  isForNewTenant: boolean;
}

/** A unit whose present tenant has no copy. `deadline` is null where no rule requires one. */
export interface PendingCopy {
  unit: Unit;
  deadline: CopyDeadline | null;
}

/** The units that are owed a copy of one inspection, with the earliest of their deadlines. */
export interface DueCopy extends CopyDeadline {
  inspection: InspectionEntry;
  units: Unit[];
}

/** The inspection's unit, or every unit of the property for a whole-property inspection. */
export function listRecipientUnits(
  target: Pick<InspectionEntry, 'property' | 'unit'>,
  portfolio: Portfolio,
): Unit[] {
  if (target.unit) return [target.unit];
  return portfolio.propertiesById.get(target.property.id)?.units ?? [];
}

/** Latest first. */
export function listInspectionDeliveries(inspectionId: string, portfolio: Portfolio): Delivery[] {
  return portfolio.deliveries
    .filter((delivery) => delivery.inspectionId === inspectionId)
    .sort(compareLatestFirst);
}

/** False for a delivery that was logged before the unit's tenant changed. */
export function isDeliveredToPresentTenant(delivery: Delivery, unit: Unit): boolean {
  if (delivery.unitId !== unit.id) return false;
  if (unit.tenantChangedAt === null) return true;
  return delivery.createdAt >= unit.tenantChangedAt;
}

/** A copy with such a date may have gone to the previous tenant, or to the new one in advance. */
export function isBeforeTenantChange(date: CalendarDate, unit: Unit): boolean {
  return unit.tenantChangedAt !== null && date < toCalendarDate(unit.tenantChangedAt);
}

function isCopyRequired({ isCurrent, state, type, property }: InspectionEntry): boolean {
  const isStatutoryType = property.region === 'UK' && (type === 'gas' || type === 'eicr');
  return isCurrent && state === 'complete' && isStatutoryType;
}

function getCopyDeadline({ inspectionDate }: InspectionEntry, unit: Unit): CopyDeadline {
  const changeDate = unit.tenantChangedAt === null ? null : toCalendarDate(unit.tenantChangedAt);
  if (changeDate !== null && changeDate >= inspectionDate) {
    return { dueDate: changeDate, isForNewTenant: true };
  }
  return { dueDate: addDays(inspectionDate, COPY_PERIOD_DAYS), isForNewTenant: false };
}

/** `deliveries` are those of `inspection`. */
export function listPendingCopies(
  inspection: InspectionEntry,
  deliveries: readonly Delivery[],
  portfolio: Portfolio,
): PendingCopy[] {
  return listRecipientUnits(inspection, portfolio)
    .filter(hasTenant)
    .filter((unit) => !deliveries.some((delivery) => isDeliveredToPresentTenant(delivery, unit)))
    .map((unit) => ({
      unit,
      deadline: isCopyRequired(inspection) ? getCopyDeadline(inspection, unit) : null,
    }));
}

function compareDeadlines(first: CopyDeadline, second: CopyDeadline): number {
  return compareDates(first.dueDate, second.dueDate);
}

export function findEarliestDeadline(copies: readonly PendingCopy[]): CopyDeadline | null {
  return copies.flatMap(({ deadline }) => deadline ?? []).sort(compareDeadlines)[0] ?? null;
}

/** One entry for each inspection with a copy that is due or recently fell due, earliest first. */
export function listDueCopies(portfolio: Portfolio): DueCopy[] {
  const firstListedDate = addDays(portfolio.today, -LATE_COPY_LISTING_DAYS);
  const deliveriesByInspectionId = groupBy(portfolio.deliveries, (row) => row.inspectionId);
  const dueCopies: DueCopy[] = [];
  for (const inspection of portfolio.inspections.filter(isCopyRequired)) {
    const deliveries = deliveriesByInspectionId.get(inspection.id) ?? [];
    const copies = listPendingCopies(inspection, deliveries, portfolio).filter(
      ({ deadline }) => deadline !== null && deadline.dueDate >= firstListedDate,
    );
    const deadline = findEarliestDeadline(copies);
    if (deadline)
      dueCopies.push({ ...deadline, inspection, units: copies.map(({ unit }) => unit) });
  }
  return dueCopies.sort(compareDeadlines);
}
