import type { CoverageCell } from '../domain/coverage';
import { addMonths, type CalendarDate, countDaysBetween } from '../domain/dates';
import type { InspectionEntry } from '../domain/portfolio';
import { getWorstStatus } from '../domain/status';

import { describeInspection } from './describeInspection';
import { formatDate } from './format';
import { t } from './translate';

/** The word or two that fit in a matrix cell: "Overdue", "21 days", "2 Sep" or "May 2030". */
export function describeCellBriefly(inspection: InspectionEntry, today: CalendarDate): string {
  const { expiryDate, property } = inspection;
  const status = getWorstStatus([inspection]) ?? 'none';
  if (status === 'expiring' && expiryDate !== null) {
    return t('properties.matrix.days', { count: countDaysBetween(today, expiryDate) });
  }
  if (status === 'valid' && expiryDate !== null) {
    // From eleven months ahead, a day and month could be read as a date that has just passed.
    const isYearImplied = expiryDate < addMonths(today, 11);
    return formatDate(expiryDate, property.region, isYearImplied ? 'dayAndMonth' : 'shortMonth');
  }
  return t(`labels.status.${status}`);
}

/** A matrix cell's status in full, for screen readers. */
export function describeCell(cell: CoverageCell, today: CalendarDate): string {
  const { inspection, isRequired } = cell;
  if (!inspection) {
    return isRequired ? t('properties.matrix.addRequired') : t('properties.matrix.addOptional');
  }
  const status = getWorstStatus([inspection]) ?? 'none';
  return `${t(`labels.status.${status}`)}. ${describeInspection(inspection, today)}`;
}
