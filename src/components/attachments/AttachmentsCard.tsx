import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AttachmentRow } from './AttachmentRow';
import type { InspectionRecord } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { usePickAttachment } from '../../hooks/usePickAttachment';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { addAttachment } from '../../services/attachments';
import { useTheme } from '../../theme/theme';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

/** The files of a draft or a complete inspection, and the row that adds one. */
export function AttachmentsCard({ record }: { record: InspectionRecord }): ReactElement {
  const { inspection, attachments } = record;
  const { colors } = useTheme();
  const dialogs = useDialogs();
  const pickAttachment = usePickAttachment(inspection.id);
  const writeAttachment = useWrite(addAttachment);
  const isEmpty = attachments.length === 0;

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
      <Row
        icon={isEmpty ? 'paperclip' : 'plus'}
        title={isEmpty ? t('attachments.addFirst') : t('attachments.addAnother')}
        subtitle={isEmpty ? t('attachments.addFirstHint') : null}
        trailing={
          add.isRunning && <ActivityIndicator aria-hidden color={colors.tones.primary.color} />
        }
        onPress={add.run}
      />
    </RowCard>
  );
}
