import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { InspectionRecord } from '../domain/records';
import { useServices } from '../providers/servicesContext';
import { findInspectionRecord } from '../storage/inspectionRecord';

const RECORD_KEY = 'inspection';

/** The data is null when the inspection does not exist. Unchanged rows keep their identity. */
export function useInspectionRecord(inspectionId: string): UseQueryResult<InspectionRecord | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [RECORD_KEY, inspectionId],
    queryFn: () => database.read((db) => findInspectionRecord(db, inspectionId)),
    // A form must never start from a cached copy that a later write has outdated.
    gcTime: 0,
    // A screen below the editor renders when it returns to the front, not on each autosave.
    notifyOnChangeProps: useIsFocused() ? undefined : [],
  });
}

/**
 * Returns a function to call after a write from the editor. It refetches that record alone: the
 * other queries only turn stale, and refetch when their screen regains focus.
 */
export function useRefreshEditedRecord(): (inspectionId: string) => Promise<void> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return async function refreshEditedRecord(inspectionId) {
    // A write can end after the editor has closed.
    await queryClient.invalidateQueries({
      refetchType: navigation.isFocused() ? 'none' : 'active',
    });
    await queryClient.refetchQueries({ queryKey: [RECORD_KEY, inspectionId], exact: true });
  };
}
