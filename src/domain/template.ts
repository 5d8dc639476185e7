import { z } from 'zod';

import { itemTextSchema } from './checklistItem';
import { DEFAULT_CHECKLISTS } from './defaultChecklists';
import { idSchema } from './fields';
import { type StandardType, standardTypeSchema } from './inspectionType';
import { type Region, regionSchema } from './region';

export const templateSchema = z.object({
  id: idSchema,
  region: regionSchema,
  type: standardTypeSchema,
  items: z.array(itemTextSchema),
  /** False once the user has edited the items. */
  isBuiltIn: z.boolean(),
});
export type ChecklistTemplate = z.output<typeof templateSchema>;

/** Returns the stored template for the region and type, or else the built-in one. */
export function resolveTemplate(
  storedTemplates: readonly ChecklistTemplate[],
  region: Region,
  type: StandardType,
): ChecklistTemplate {
  const storedTemplate = storedTemplates.find(
    (template) => template.region === region && template.type === type,
  );
  const items = DEFAULT_CHECKLISTS[region][type];
  return storedTemplate ?? { id: `${region}-${type}`, region, type, items, isBuiltIn: true };
}
