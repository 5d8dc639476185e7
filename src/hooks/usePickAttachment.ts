import { useQueryClient } from '@tanstack/react-query';

import { assertAttachmentLimit, type PendingAttachment } from '../domain/attachment';
import { t } from '../i18n/translate';
import { type Choice, useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';
import { pickDocumentAttachment, takePhotoAttachment } from '../services/pendingAttachments';

/** Caches a certificate photo that outlived its form, because Android killed the app. */
export const RECOVERED_ATTACHMENT_KEY = ['recoveredAttachment'];

type AttachmentSource = 'recovered' | 'file' | 'camera';

function listSources(hasRecoveredPhoto: boolean): Choice<AttachmentSource>[] {
  const sources: Choice<AttachmentSource>[] = [
    {
      value: 'file',
      icon: 'file-document-outline',
      label: t('attachments.source.file'),
      description: t('attachments.source.fileHint'),
    },
    {
      value: 'camera',
      icon: 'camera-outline',
      label: t('attachments.source.camera'),
      description: t('attachments.source.cameraHint'),
    },
  ];
  if (!hasRecoveredPhoto) return sources;
  return [
    { value: 'recovered', icon: 'history', label: t('attachments.source.recovered') },
    ...sources,
  ];
}

/**
 * Returns a function that asks for a source and resolves to a validated file, or to null on cancel.
 * It takes the number of attachments so far. Omit `inspectionId` in a form that creates the record.
 */
export function usePickAttachment(
  inspectionId: string | null = null,
): (attachmentCount: number) => Promise<PendingAttachment | null> {
  const dialogs = useDialogs();
  const device = useDevice();
  const queryClient = useQueryClient();

  return async function pickAttachment(attachmentCount) {
    assertAttachmentLimit(attachmentCount + 1);
    const recoveredPhoto = queryClient.getQueryData<PendingAttachment>(RECOVERED_ATTACHMENT_KEY);
    const source = await dialogs.choose({
      title: t('attachments.source.title'),
      choices: listSources(recoveredPhoto !== undefined),
    });

    switch (source) {
      case 'file':
        return pickDocumentAttachment(device);
      case 'camera':
        return takePhotoAttachment(device, inspectionId);
      case 'recovered':
        queryClient.removeQueries({ queryKey: RECOVERED_ATTACHMENT_KEY });
        return recoveredPhoto ?? null;
      case null:
        return null;
    }
  };
}
