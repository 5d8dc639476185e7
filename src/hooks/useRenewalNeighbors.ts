import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/servicesContext';
import { readRenewalNeighbors, type RenewalNeighbors } from '../storage/renewalNeighbors';

export function useRenewalNeighbors(inspectionId: string): UseQueryResult<RenewalNeighbors> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['renewalNeighbors', inspectionId],
    queryFn: () => database.read((db) => readRenewalNeighbors(db, inspectionId)),
    gcTime: 0,
  });
}
