import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useToday } from '../providers/todayContext';

import { useSyncReminders } from './useReminderStatus';

/** Synchronizes the reminders at launch, on each new day and on each return to the foreground. */
export function useReminderLifecycle(): void {
  const syncReminders = useSyncReminders();
  const today = useToday();

  useEffect(() => {
    syncReminders();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncReminders();
    });
    return () => subscription.remove();
  }, [syncReminders, today]);
}
