import { createContext, useContext } from 'react';

import type { CalendarDate } from '../domain/dates';

export const TodayContext = createContext<CalendarDate | null>(null);

/** The current local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday requires TodayProvider');
  return today;
}
