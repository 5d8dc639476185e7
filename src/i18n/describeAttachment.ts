import type { AttachmentMetadata } from '../domain/attachment';

import { formatFileSize, joinParts } from './format';
import { t } from './translate';

/** "PDF · 212 KB". */
export function describeAttachment({ mimeType, byteCount }: AttachmentMetadata): string {
  return joinParts([t(`attachments.type.${mimeType}`), formatFileSize(byteCount)]);
}
