import { countAnsweredItems, countItems } from '../domain/checklistItem';
import { type CalendarDate, countDaysBetween } from '../domain/dates';
import type { InspectionEntry } from '../domain/portfolio';
import { getRepairDueDate } from '../domain/repair';

import { formatDate } from './format';
import { t } from './translate';

function describeRelativeExpiry(daysToExpiry: number): string {
  if (daysToExpiry < 0) return t('labels.expiredDaysAgo', { count: -daysToExpiry });
  if (daysToExpiry === 0) return t('labels.expiresToday');
  return t('labels.expiresInDays', { count: daysToExpiry });
}

/** "Expires 9 Jan 2028", "Expired 6 Jan 2027", or the inspection date when there is no expiry. */
export function describeExpiry(inspection: InspectionEntry): string {
  const { expiryDate, inspectionDate, dateStatus, property } = inspection;
  if (expiryDate === null) {
    return t('labels.inspected', { date: formatDate(inspectionDate, property.region) });
  }
  const date = formatDate(expiryDate, property.region);
  return dateStatus === 'overdue' ? t('labels.expired', { date }) : t('labels.expires', { date });
}

/** "5 of 14 checked", or null for an empty checklist. */
export function describeDraftProgress({ resultCounts }: InspectionEntry): string | null {
  const itemCount = countItems(resultCounts);
  if (itemCount === 0) return null;
  return t('labels.checkedCount', { answeredCount: countAnsweredItems(resultCounts), itemCount });
}

function describeDraft(inspection: InspectionEntry, today: CalendarDate): string {
  const { expiryDate, dateStatus } = inspection;
  if (expiryDate === null) return describeDraftProgress(inspection) ?? describeExpiry(inspection);
  return dateStatus === 'valid'
    ? describeExpiry(inspection)
    : describeRelativeExpiry(countDaysBetween(today, expiryDate));
}

/** The line under an inspection's name in a list: the date that matters most for its status. */
export function describeInspection(inspection: InspectionEntry, today: CalendarDate): string {
  const { region } = inspection.property;
  if (inspection.renewedDate !== null) {
    return t('labels.renewed', { date: formatDate(inspection.renewedDate, region) });
  }
  const repairDueDate = getRepairDueDate(inspection);
  if (repairDueDate !== null) {
    return t('labels.repairsDue', { date: formatDate(repairDueDate, region) });
  }
  return inspection.status === 'draft'
    ? describeDraft(inspection, today)
    : describeExpiry(inspection);
}

/** "3 days overdue" or "5 days left". */
export function describeDaysLeft(expiryDate: CalendarDate, today: CalendarDate): string {
  const daysToExpiry = countDaysBetween(today, expiryDate);
  return daysToExpiry < 0
    ? t('labels.daysOverdue', { count: -daysToExpiry })
    : t('labels.daysLeft', { count: daysToExpiry });
}
