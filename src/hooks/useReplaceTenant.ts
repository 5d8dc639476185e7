import type { Tenant } from '../domain/unit';
import { replaceTenant } from '../storage/unitRepository';

import { useWrite } from './useWrite';

export function useReplaceTenant(unitId: string): (tenant: Tenant) => Promise<void> {
  return useWrite(({ database }, tenant: Tenant) =>
    database.write((db) => replaceTenant(db, unitId, tenant)),
  );
}
