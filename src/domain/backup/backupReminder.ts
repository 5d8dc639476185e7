import { countDaysBetween, type Timestamp, toCalendarDate } from '../dates';
import type { Portfolio } from '../portfolio';

const MAX_DAYS_WITHOUT_BACKUP = 30;

/** True once the earliest known change since the last full backup is 30 days old. */
export function isBackupDue(portfolio: Portfolio, lastFullBackupAt: Timestamp | null): boolean {
  const { properties, units, inspections, deliveries, today } = portfolio;
  const records = [...properties, ...units, ...inspections];
  const timestamps = [
    ...[...records, ...deliveries].map((record) => record.createdAt),
    ...records.map((record) => record.updatedAt),
  ].filter((timestamp) => lastFullBackupAt === null || timestamp > lastFullBackupAt);
  if (timestamps.length === 0) return false;

  const firstChangeAt = timestamps.reduce((first, second) => (second < first ? second : first));
  return countDaysBetween(toCalendarDate(firstChangeAt), today) >= MAX_DAYS_WITHOUT_BACKUP;
}
