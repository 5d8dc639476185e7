import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChecklistTemplate } from '../domain/template';
import { useServices } from '../providers/servicesContext';
import { deleteTemplate, listStoredTemplates, saveTemplate } from '../storage/templateRepository';

import { useWrite } from './useWrite';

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

export function useSaveTemplate(): (template: ChecklistTemplate) => Promise<void> {
  return useWrite(({ database }, template: ChecklistTemplate) =>
    database.write((db) => saveTemplate(db, template)),
  );
}

export function useResetTemplate(): (template: ChecklistTemplate) => Promise<void> {
  return useWrite(({ database }, template: ChecklistTemplate) =>
    database.write((db) => deleteTemplate(db, template)),
  );
}
