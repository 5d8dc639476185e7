import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshPortfolio } from './usePortfolio';
import { useSyncReminders } from './useReminderStatus';
import { getToday } from '../domain/dates';
import { useServices } from '../providers/servicesContext';
import type { Services } from '../services/services';

/**
 * Wraps a change to the records or settings. The returned function resolves once the queries show
 * the change, and then the reminders follow in the background. It rejects when the change fails.
 */
export function useWrite<Input, Output>(
  write: (services: Services, input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  const services = useServices();
  const queryClient = useQueryClient();
  const syncReminders = useSyncReminders();

  const { mutateAsync } = useMutation({
    mutationFn: (input: Input) => write(services, input),
    onSuccess: async () => {
      await Promise.all([
        queryClient.invalidateQueries(),
        refreshPortfolio(queryClient, getToday()),
      ]);
      syncReminders();
    },
  });
  return mutateAsync;
}
