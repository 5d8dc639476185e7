import type { CalendarDate } from '../domain/dates';
import type { Delivery } from '../domain/delivery';
import type { InspectionEntry } from '../domain/portfolio';
import type { Region } from '../domain/region';
import type { CopyDeadline } from '../domain/tenantCopies';
import type { Unit } from '../domain/unit';

import { formatDate, formatList, joinParts } from './format';
import { getInspectionName, getTargetName } from './names';
import { t } from './translate';

const MAX_NAMED_UNITS = 2;

/** "Room 1, Room 2 and Room 3". */
export function formatUnitLabels(units: readonly Unit[]): string {
  return formatList(units.map((unit) => unit.label));
}

/** "Room 1 and Room 2", or "3 units" where the labels would not fit in a row. */
export function summarizeUnits(units: readonly Unit[]): string {
  return units.length > MAX_NAMED_UNITS
    ? t('common.counts.unit', { count: units.length })
    : formatUnitLabels(units);
}

export function describeCopyDeadline(
  { dueDate, isForNewTenant }: CopyDeadline,
  inspection: InspectionEntry,
  today: CalendarDate,
): string {
  if (isForNewTenant) return t('deliveries.deadline.newTenant');
  const date = formatDate(dueDate, inspection.property.region);
  if (dueDate < today) return t('deliveries.deadline.late', { date });
  return inspection.type === 'eicr'
    ? t('deliveries.deadline.upcomingEicr', { date })
    : t('deliveries.deadline.upcoming', { date });
}

export function getDeliveryMethodName(method: Delivery['method'], region: Region): string {
  return method === 'post'
    ? t('deliveries.method.post', { context: region })
    : t(`deliveries.method.${method}`);
}

/** "By email · 9 Jan 2027". */
export function describeDelivery(delivery: Delivery, region: Region): string {
  return joinParts([
    getDeliveryMethodName(delivery.method, region),
    formatDate(delivery.deliveredDate, region),
  ]);
}

/** "Flat 1 · Priya Nair", as they were on the day of the delivery. */
export function getRecipientName({ unitLabel, recipientName }: Delivery): string {
  return joinParts([unitLabel, recipientName]) || t('deliveries.log.unnamedRecipient');
}

/** "Gas safety · Alder House · Flat 2". */
export function describeSubject(inspection: InspectionEntry): string {
  const name = getInspectionName(inspection, inspection.property.region);
  return joinParts([name, getTargetName(inspection)]);
}
