import { formatFileSize, joinParts } from './format';
import { t } from './translate';
import type { AttachmentMetadata } from '../domain/attachment';

/** "PDF · 212 KB". */
export function describeAttachment({ mimeType, byteCount }: AttachmentMetadata): string {
  return joinParts([t(`attachments.type.${mimeType}`), formatFileSize(byteCount)]);
}
