import type { PropertyFields } from '../domain/property';
import { saveProperty } from '../storage/propertyRepository';

import { useWrite } from './useWrite';

interface PropertyChange {
  id: string;
  fields: PropertyFields;
}

export function useSaveProperty(): (change: PropertyChange) => Promise<void> {
  return useWrite(({ database }, { id, fields }: PropertyChange) =>
    database.write((db) => saveProperty(db, id, fields)),
  );
}
