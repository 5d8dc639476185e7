import { groupBy } from './collections';
import { addMonths, type CalendarDate } from './dates';
import { sortByExpiry } from './inspectionFilters';
import type { InspectionEntry, Portfolio } from './portfolio';

const UPCOMING_MONTH_COUNT = 12;

export interface ExpiryMonth {
  /** The first day of the month. */
  startDate: CalendarDate;
  inspections: InspectionEntry[];
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** This month and the eleven after it, each with the current inspections still to expire in it. */
export function listExpiryMonths({ inspections, today }: Portfolio): ExpiryMonth[] {
  const unexpiredInspections = inspections.filter(
    (inspection) => inspection.isCurrent && inspection.dateStatus !== 'overdue',
  );
  const inspectionsByMonth = groupBy(sortByExpiry(unexpiredInspections), ({ expiryDate }) =>
    expiryDate === null ? null : getMonthStart(expiryDate),
  );
  return Array.from({ length: UPCOMING_MONTH_COUNT }, (_, monthIndex) => {
    const startDate = addMonths(getMonthStart(today), monthIndex);
    return { startDate, inspections: inspectionsByMonth.get(startDate) ?? [] };
  });
}

export function countExpiries(months: readonly ExpiryMonth[]): number {
  return months.reduce((count, month) => count + month.inspections.length, 0);
}
