import { z } from 'zod';

import { AppError } from './errors';
import { idSchema, storedFileNameSchema, timestampSchema } from './fields';
import { createFileName } from './fileNames';

const MAX_ATTACHMENTS_PER_INSPECTION = 10;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
/** Keeps the small print of a photographed certificate legible. */
export const MAX_ATTACHMENT_PHOTO_WIDTH = 2000;
const MAX_DISPLAY_NAME_LENGTH = 255;

export const ATTACHMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

const FILE_FORMATS: Record<AttachmentMimeType, { extension: string; magicBytes: number[] }> = {
  'application/pdf': { extension: 'pdf', magicBytes: [0x25, 0x50, 0x44, 0x46, 0x2d] },
  'image/jpeg': { extension: 'jpg', magicBytes: [0xff, 0xd8, 0xff] },
  'image/png': { extension: 'png', magicBytes: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
};

/** The length of the longest `magicBytes`. */
export const FILE_HEADER_BYTE_COUNT = 8;

export const attachmentSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  fileName: storedFileNameSchema,
  /** The name that the user knows the file by. Sanitize it before using it in a path. */
  displayName: z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  byteCount: z.int().nonnegative(),
  createdAt: timestampSchema,
});
export type Attachment = z.output<typeof attachmentSchema>;

export type AttachmentMetadata = Pick<Attachment, 'displayName' | 'mimeType' | 'byteCount'>;

/** A validated file that is not stored yet. Its `uri` lasts until the next launch. */
export interface PendingAttachment extends AttachmentMetadata {
  id: string;
  uri: string;
}

export function getFileExtension(mimeType: AttachmentMimeType): string {
  return FILE_FORMATS[mimeType].extension;
}

/** The display name made safe for a path, with the extension of the file's real type. */
export function getAttachmentExportName({ displayName, mimeType }: AttachmentMetadata): string {
  const baseName = displayName.replace(/\.(pdf|jpe?g|png)$/i, '');
  return createFileName([baseName], getFileExtension(mimeType));
}

/** Throws unless the file can be attached. The type comes from `header`, never from `name`. */
export function parseAttachmentFile(
  name: string,
  byteCount: number,
  header: Uint8Array,
): AttachmentMetadata {
  const options = { values: { name } };
  if (byteCount === 0) throw new AppError('attachmentEmpty', 'Empty file: byteCount=0', options);

  const mimeType = ATTACHMENT_MIME_TYPES.find((type) =>
    FILE_FORMATS[type].magicBytes.every((byte, byteIndex) => header[byteIndex] === byte),
  );
  if (mimeType === undefined) {
    const message = `Unknown file type: header=${header.join()}`;
    throw new AppError('attachmentTypeUnsupported', message, options);
  }
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    const message = `File too large: byteCount=${byteCount}, max=${MAX_ATTACHMENT_BYTES}`;
    throw new AppError('attachmentTooLarge', message, options);
  }

  const displayName =
    name.trim().slice(0, MAX_DISPLAY_NAME_LENGTH) || createFileName([], getFileExtension(mimeType));
  return { displayName, mimeType, byteCount };
}

/** Throws when an inspection would hold `attachmentCount` attachments and that is too many. */
export function assertAttachmentLimit(attachmentCount: number): void {
  if (attachmentCount > MAX_ATTACHMENTS_PER_INSPECTION) {
    throw new AppError(
      'attachmentLimitReached',
      `Too many attachments: attachmentCount=${attachmentCount}, max=${MAX_ATTACHMENTS_PER_INSPECTION}`,
    );
  }
}
