import { useQuery } from '@tanstack/react-query';

import type { InspectionType } from '../domain/inspectionType';
import { type KnownInspector, selectSuggestedInspectors } from '../domain/inspector';
import { useServices } from '../providers/servicesContext';
import { listInspectors } from '../storage/inspectorQueries';

/** The inspectors entered before. Empty while they load. */
export function useSuggestedInspectors(
  type: InspectionType,
  excludedInspectionId?: string,
): KnownInspector[] {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: ['inspectors', type, excludedInspectionId],
    queryFn: () => database.read((db) => listInspectors(db, type, excludedInspectionId)),
    select: selectSuggestedInspectors,
    gcTime: 0,
  });
  return data ?? [];
}
