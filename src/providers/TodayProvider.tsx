import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addDays, getToday, toLocalTime } from '../domain/dates';

import { TodayContext } from './todayContext';

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      const currentDate = getToday();
      const nextMidnight = toLocalTime(addDays(currentDate, 1), 0);
      setToday(currentDate);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, nextMidnight.getTime() - Date.now());
    }

    updateToday();
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
