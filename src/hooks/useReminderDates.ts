import type { CalendarDate } from '../domain/dates';
import { listReminderDates } from '../domain/reminders';
import { useToday } from '../providers/todayContext';

/** The dates of the reminders that are still ahead. */
export function useReminderDates(expiryDate: CalendarDate | null): CalendarDate[] {
  // The result depends on the clock: it must not be cached, and a new day must render it again.
  'use no memo';
  useToday();
  return listReminderDates(expiryDate, new Date());
}
