import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';

export function MissingFilesBanner({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="image-off-outline"
      title={t('backup.create.missingFiles', { count })}
      message={t('backup.create.missingFilesHint')}
    />
  );
}
