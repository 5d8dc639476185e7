import type { Attachment } from '../domain/attachment';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';
import { deleteAttachment, exportAttachment } from '../services/attachments';

import { type Action, useAction } from './useAction';
import { useOpenFile } from './useOpenFile';
import { useWrite } from './useWrite';

interface AttachmentActions {
  view: Action<[]>;
  /** Offers Share and Delete. */
  showMenu: Action<[]>;
}

export function useAttachmentActions(attachment: Attachment): AttachmentActions {
  const dialogs = useDialogs();
  const device = useDevice();
  const openFile = useOpenFile();
  const writeDeletion = useWrite(deleteAttachment);
  const name = attachment.displayName;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('common.deletion.title', { name }),
      message: t('common.deletion.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDeletion(attachment);
    dialogs.showSuccess(t('common.deletion.done', { name }));
  }

  const view = useAction(async () => openFile(await exportAttachment(device, attachment)));

  const showMenu = useAction(async () => {
    const choice = await dialogs.choose<'share' | 'delete'>({
      title: name,
      choices: [
        { value: 'share', icon: 'share-variant', label: t('common.share') },
        {
          value: 'delete',
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
        },
      ],
    });
    if (choice === 'delete') await confirmAndDelete();
    if (choice === 'share') {
      await device.shareSheet.shareFile(await exportAttachment(device, attachment));
    }
  });

  return { view, showMenu };
}
