import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../providers/servicesContext';
import type { ReminderStatus } from '../services/reminders/reminderSynchronizer';

const REMINDER_STATUS_KEY = ['reminderStatus'];

/** The outcome of the last synchronization, or undefined before the first one ends. */
export function useReminderStatus(): ReminderStatus | undefined {
  return useQuery<ReminderStatus>({ queryKey: REMINDER_STATUS_KEY, queryFn: skipToken }).data;
}

/** Returns a function that synchronizes the reminders in the background. */
export function useSyncReminders(): () => void {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void reminders.syncReminders().then((status) => {
      queryClient.setQueryData(REMINDER_STATUS_KEY, status);
    });
  }, [reminders, queryClient]);
}
