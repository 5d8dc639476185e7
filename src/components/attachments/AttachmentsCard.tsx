import type { ReactElement } from 'react';

import type { InspectionRecord } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { usePickAttachment } from '../../hooks/usePickAttachment';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { addAttachment } from '../../services/attachments';
import { RowCard } from '../common/Card';

import { AddAttachmentRow } from './AddAttachmentRow';
import { AttachmentRow } from './AttachmentRow';

/** The files of a draft or a complete inspection, and the row that adds one. */
export function AttachmentsCard({ record }: { record: InspectionRecord }): ReactElement {
  const { inspection, attachments } = record;
  const dialogs = useDialogs();
  const pickAttachment = usePickAttachment(inspection.id);
  const writeAttachment = useWrite(addAttachment);

  const add = useAction(async () => {
    const attachment = await pickAttachment(attachments.length);
    if (!attachment) return;
    await writeAttachment({ inspectionId: inspection.id, attachment });
    dialogs.showSuccess(t('attachments.added', { name: attachment.displayName }));
  });

  return (
    <RowCard>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      <AddAttachmentRow isFirst={attachments.length === 0} action={add} />
    </RowCard>
  );
}
