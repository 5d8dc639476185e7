import { saveUnit, type UnitChange } from '../storage/unitRepository';

import { useWrite } from './useWrite';

export function useSaveUnit(): (change: UnitChange) => Promise<void> {
  return useWrite(({ database }, change: UnitChange) =>
    database.write((db) => saveUnit(db, change)),
  );
}
