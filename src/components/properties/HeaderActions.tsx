import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { HeaderButton } from '../common/Header';

interface HeaderActionsProps {
  onEdit: () => void;
  onShowMore: () => void;
}

export function HeaderActions({ onEdit, onShowMore }: HeaderActionsProps): ReactElement {
  return (
    <>
      <HeaderButton icon="pencil-outline" label={t('common.edit')} onPress={onEdit} />
      <HeaderButton icon="dots-vertical" label={t('common.moreActions')} onPress={onShowMore} />
    </>
  );
}
