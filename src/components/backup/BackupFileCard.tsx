import type { ReactElement } from 'react';

import type { BackupIdentity } from '../../domain/backup/backupFileName';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, formatFileSize, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { RowContent } from '../common/Row';

import { BACKUP_ICONS } from './backupIcons';

interface BackupFileCardProps {
  backup: BackupIdentity;
  fileName: string;
  byteCount?: number;
}

export function BackupFileCard({ backup, fileName, byteCount }: BackupFileCardProps): ReactElement {
  const date = formatDate(backup.createdAt, useSettings().region, 'withTime');
  const size = byteCount === undefined ? null : formatFileSize(byteCount);
  return (
    <Card>
      <RowContent
        icon={BACKUP_ICONS[backup.kind]}
        title={t(`backup.kinds.${backup.kind}`)}
        subtitle={[joinParts([t('backup.restore.madeOn', { date }), size]), fileName]}
      />
    </Card>
  );
}
