import { z } from 'zod';

import { AppError } from './errors';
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

/** Throws when an item would hold `photoCount` photos and that is too many. */
export function assertPhotoLimit(photoCount: number): void {
  if (photoCount > MAX_PHOTOS_PER_ITEM) {
    throw new AppError(
      'photoLimitReached',
      `Too many photos: photoCount=${photoCount}, max=${MAX_PHOTOS_PER_ITEM}`,
    );
  }
}
