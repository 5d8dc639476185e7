import { z } from 'zod';

import { idSchema, storedFileNameSchema, timestampSchema } from './fields';

export const MAX_PHOTOS_PER_ITEM = 5;
export const MAX_PHOTO_WIDTH = 600;

export const photoSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  fileName: storedFileNameSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema,
});
export type Photo = z.output<typeof photoSchema>;
