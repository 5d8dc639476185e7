import { z } from 'zod';

import { idSchema, storedFileNameSchema, timestampSchema } from './fields';

export const MAX_ATTACHMENTS_PER_INSPECTION = 10;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

export const ATTACHMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;

export const attachmentSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  fileName: storedFileNameSchema,
  /** The name that the user knows the file by. Sanitize it before using it in a path. */
  displayName: z.string().min(1).max(255),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  byteCount: z.int().nonnegative(),
  createdAt: timestampSchema,
});
export type Attachment = z.output<typeof attachmentSchema>;
