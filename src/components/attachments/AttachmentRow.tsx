import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../domain/attachment';
import { useAttachmentActions } from '../../hooks/useAttachmentActions';
import { describeAttachment } from '../../i18n/describeAttachment';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { isAttachmentMissing } from '../../services/attachments';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const device = useDevice();
  const { view, showMenu } = useAttachmentActions(attachment);
  const { data: isMissing = false } = useQuery({
    queryKey: ['isAttachmentMissing', attachment.id],
    queryFn: () => isAttachmentMissing(device, attachment),
    gcTime: 0,
  });

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <Row
          icon={isMissing ? 'file-alert-outline' : 'paperclip'}
          tone={isMissing ? 'warning' : 'primary'}
          title={attachment.displayName}
          subtitle={isMissing ? t('attachments.missing') : describeAttachment(attachment)}
          trailing={null}
          onPress={view.run}
        />
      </View>
      <IconButton
        icon="dots-vertical"
        label={t('attachments.actions', { name: attachment.displayName })}
        onPress={showMenu.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  file: { flex: 1 },
});
