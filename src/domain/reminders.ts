import { addDays, type CalendarDate, compareDates, toCalendarDate, toLocalTime } from './dates';

export const REMINDER_OFFSETS_DAYS = [30, 14, 7];
export const REMINDER_HOUR = 9;

// iOS keeps only the last 64 pending requests.
const MAX_PENDING_REMINDERS = 60;

interface ExpiringRecord {
  expiryDate: CalendarDate | null;
  isCurrent: boolean;
}

interface PlannedReminder<Inspection> {
  inspection: Inspection;
  daysBeforeExpiry: number;
  fireAt: Date;
}

function getFirstReminderDate(now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return now < toLocalTime(today, REMINDER_HOUR) ? today : addDays(today, 1);
}

/** Returns the soonest future reminders of the current inspections, in firing order. */
export function planReminders<Inspection extends ExpiringRecord>(
  inspections: readonly Inspection[],
  now: Date,
): PlannedReminder<Inspection>[] {
  const firstReminderDate = getFirstReminderDate(now);
  const candidates = inspections
    .flatMap((inspection) => {
      const { isCurrent, expiryDate } = inspection;
      return isCurrent && expiryDate !== null ? [{ inspection, expiryDate }] : [];
    })
    .sort((first, second) => compareDates(first.expiryDate, second.expiryDate));

  // Each offset is capped first, so date arithmetic runs a bounded number of times.
  const reminders = REMINDER_OFFSETS_DAYS.flatMap((daysBeforeExpiry) => {
    const firstExpiryDate = addDays(firstReminderDate, daysBeforeExpiry);
    return candidates
      .filter(({ expiryDate }) => expiryDate >= firstExpiryDate)
      .slice(0, MAX_PENDING_REMINDERS)
      .map(({ inspection, expiryDate }) => ({
        inspection,
        daysBeforeExpiry,
        fireAt: toLocalTime(addDays(expiryDate, -daysBeforeExpiry), REMINDER_HOUR),
      }));
  });

  return reminders
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
}

/** Returns the days on which reminders for an expiry date are still to come. */
export function listReminderDates(expiryDate: CalendarDate | null, now: Date): CalendarDate[] {
  return planReminders([{ expiryDate, isCurrent: true }], now).map(({ fireAt }) =>
    toCalendarDate(fireAt),
  );
}
