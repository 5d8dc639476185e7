import { addDays, type CalendarDate } from './dates';
import type { Inspection } from './inspection';

const EXPIRING_WINDOW_DAYS = 30;

/** What the expiry date alone says. Tiles, their lists and reminders use it, for drafts too. */
export type DateStatus = 'overdue' | 'expiring' | 'valid' | 'no_expiry';

/** What a record's badge says. */
export type InspectionStatus = DateStatus | 'draft' | 'failed' | 'superseded' | 'archived';

const STATUSES_WORST_FIRST = [
  'overdue',
  'failed',
  'expiring',
  'draft',
  'valid',
  'no_expiry',
] as const;
export type CurrentStatus = (typeof STATUSES_WORST_FIRST)[number];

/** Computed once per list, so that each row costs two string comparisons. */
interface StatusBoundaries {
  today: CalendarDate;
  lastExpiringDate: CalendarDate;
}

export function getStatusBoundaries(today: CalendarDate): StatusBoundaries {
  return { today, lastExpiringDate: addDays(today, EXPIRING_WINDOW_DAYS) };
}

export function getDateStatus(
  expiryDate: CalendarDate | null,
  boundaries: StatusBoundaries,
): DateStatus {
  if (expiryDate === null) return 'no_expiry';
  if (expiryDate < boundaries.today) return 'overdue';
  return expiryDate <= boundaries.lastExpiringDate ? 'expiring' : 'valid';
}

export function getInspectionStatus(
  inspection: Pick<Inspection, 'state' | 'overallResult' | 'remediatedDate' | 'archivedAt'>,
  dateStatus: DateStatus,
  isSuperseded: boolean,
): InspectionStatus {
  if (isSuperseded) return 'superseded';
  if (inspection.archivedAt !== null) return 'archived';
  if (inspection.state === 'draft') return 'draft';
  if (inspection.overallResult === 'fail' && inspection.remediatedDate === null) return 'failed';
  return dateStatus;
}

/** Returns null when none of the inspections is current. */
export function getWorstStatus(
  inspections: readonly { status: InspectionStatus; dateStatus: DateStatus }[],
): CurrentStatus | null {
  const statuses = new Set(
    inspections.map(({ status, dateStatus }) =>
      status === 'failed' && dateStatus === 'overdue' ? 'overdue' : status,
    ),
  );
  return STATUSES_WORST_FIRST.find((status) => statuses.has(status)) ?? null;
}
