import type { ReactElement } from 'react';

import type { PendingAttachment } from '../../domain/attachment';
import { useAction } from '../../hooks/useAction';
import { usePickAttachment } from '../../hooks/usePickAttachment';
import { describeAttachment } from '../../i18n/describeAttachment';
import { t } from '../../i18n/translate';
import { AddAttachmentRow } from '../attachments/AddAttachmentRow';
import { RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface PendingAttachmentsCardProps {
  value: readonly PendingAttachment[];
  onChange: (attachments: PendingAttachment[]) => void;
}

/** The files of a record that is not saved yet. */
export function PendingAttachmentsCard({
  value,
  onChange,
}: PendingAttachmentsCardProps): ReactElement {
  const pickAttachment = usePickAttachment();
  const add = useAction(async () => {
    const attachment = await pickAttachment(value.length);
    if (attachment) onChange([...value, attachment]);
  });

  return (
    <RowCard>
      {value.map((attachment) => (
        <Row
          key={attachment.id}
          icon="paperclip"
          title={attachment.displayName}
          subtitle={describeAttachment(attachment)}
          trailing={
            <IconButton
              isTrailing
              icon="close"
              label={t('certificate.removeAttachment', { name: attachment.displayName })}
              isDisabled={add.isRunning}
              onPress={() => onChange(value.filter(({ id }) => id !== attachment.id))}
            />
          }
        />
      ))}
      <AddAttachmentRow isFirst={value.length === 0} action={add} />
    </RowCard>
  );
}
