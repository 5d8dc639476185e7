import dayjs from 'dayjs';

/** A local calendar day as `YYYY-MM-DD`. Such strings sort and compare chronologically. */
export type CalendarDate = string;

/** An instant in ISO 8601 format, in UTC. */
export type Timestamp = string;

export const MONTHS_PER_YEAR = 12;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local calendar day on which an instant falls. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns the instant at which the local clock shows `hour`:00, also on a DST change day. */
export function toLocalTime(date: CalendarDate, hour: number): Date {
  return dayjs(date).hour(hour).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function createTimestamp(): Timestamp {
  return new Date().toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: 2028-02-29 plus 12 months is 2029-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs(endDate).diff(startDate, 'day');
}

/** Sorts ascending, with null last. */
export function compareDates(first: CalendarDate | null, second: CalendarDate | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}
