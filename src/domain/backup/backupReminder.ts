import { countDaysBetween, type Timestamp, toCalendarDate } from '../dates';
import type { Portfolio } from '../portfolio';

const MAX_DAYS_WITHOUT_BACKUP = 30;

/** True once the earliest known change since the last full backup is 30 days old. */
export function isBackupDue(portfolio: Portfolio, lastFullBackupAt: Timestamp | null): boolean {
  const { properties, units, inspections, deliveries, today } = portfolio;
  const backupTime = lastFullBackupAt === null ? -Infinity : Date.parse(lastFullBackupAt);
  const records = [...properties, ...units, ...inspections];
  const timestamps = [
    ...[...records, ...deliveries].map((record) => record.createdAt),
    ...records.map((record) => record.updatedAt),
  ];

  let firstChangeTime = Infinity;
  for (const timestamp of timestamps) {
    const changeTime = Date.parse(timestamp);
    if (changeTime > backupTime) firstChangeTime = Math.min(firstChangeTime, changeTime);
  }
  if (firstChangeTime === Infinity) return false;

  const firstChangeDate = toCalendarDate(new Date(firstChangeTime));
  return countDaysBetween(firstChangeDate, today) >= MAX_DAYS_WITHOUT_BACKUP;
}
