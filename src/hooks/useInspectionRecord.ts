import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InspectionRecord } from '../domain/records';
import { useServices } from '../providers/servicesContext';
import { findInspectionRecord } from '../storage/readModels';

/** The data is null when the inspection does not exist. Unchanged rows keep their identity. */
export function useInspectionRecord(inspectionId: string): UseQueryResult<InspectionRecord | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['inspection', inspectionId],
    queryFn: () => database.read((db) => findInspectionRecord(db, inspectionId)),
    // A form must never start from a cached copy that a later write has outdated.
    gcTime: 0,
  });
}
