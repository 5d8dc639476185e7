import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { IconButton } from '../common/IconButton';

interface ItemActionsButtonProps {
  text: string;
  onPress: () => void;
}

export function ItemActionsButton({ text, onPress }: ItemActionsButtonProps): ReactElement {
  return (
    <IconButton icon="dots-vertical" label={t('editor.item.actions', { text })} onPress={onPress} />
  );
}
