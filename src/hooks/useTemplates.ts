import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChecklistTemplate } from '../domain/template';
import { useServices } from '../providers/servicesContext';
import { listStoredTemplates } from '../storage/templateRepository';

/** Pass the data to `resolveTemplate`. */
export function useStoredTemplates(): UseQueryResult<ChecklistTemplate[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['templates'],
    queryFn: () => database.read(listStoredTemplates),
    // An editor must never start from a cached copy that a restore has outdated.
    gcTime: 0,
  });
}
