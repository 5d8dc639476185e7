import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/servicesContext';
import { type AuditContent, readAuditContent } from '../services/auditPack/auditContent';

/** The data is null when the property does not exist. */
export function useAuditContent(propertyId: string): UseQueryResult<AuditContent | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['auditContent', propertyId],
    queryFn: () => readAuditContent(services, propertyId),
    gcTime: 0,
    structuralSharing: false,
  });
}
