import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { useTheme } from '../../theme/theme';
import { Row } from '../common/Row';

interface AddAttachmentRowProps {
  isFirst: boolean;
  action: Action<[]>;
}

export function AddAttachmentRow({ isFirst, action }: AddAttachmentRowProps): ReactElement {
  const { primary } = useTheme().colors.tones;
  return (
    <Row
      icon={isFirst ? 'paperclip' : 'plus'}
      title={isFirst ? t('attachments.addFirst') : t('attachments.addAnother')}
      subtitle={isFirst ? t('attachments.addFirstHint') : null}
      trailing={action.isRunning && <ActivityIndicator aria-hidden color={primary.color} />}
      onPress={action.run}
    />
  );
}
