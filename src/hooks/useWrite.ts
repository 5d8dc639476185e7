import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/servicesContext';
import type { Services } from '../services/services';

import { useRefreshEditedRecord } from './useInspectionRecord';
import { useSyncReminders } from './useReminderStatus';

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
      await queryClient.invalidateQueries();
      syncReminders();
    },
  });
  return mutateAsync;
}

/**
 * `useWrite` for a signature or photo in the editor. It waits for that inspection's record alone,
 * so its time does not grow with the portfolio.
 */
export function useEditorWrite<Input extends { inspectionId: string }>(
  write: (services: Services, input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  const services = useServices();
  const refreshRecord = useRefreshEditedRecord();
  return async function writeAndRefresh(input) {
    await write(services, input);
    await refreshRecord(input.inspectionId);
  };
}
