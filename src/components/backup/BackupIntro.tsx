import type { ReactElement } from 'react';

import type { BackupKind } from '../../domain/backup/backupFileName';
import { useKeptBackups } from '../../hooks/useKeptBackups';
import { useRecordCounts } from '../../hooks/useRecordCounts';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { RowContent } from '../common/Row';
import { Text } from '../common/Text';

import { BACKUP_ICONS } from './backupIcons';
import { CountTable } from './CountTable';

interface BackupIntroProps {
  kind: BackupKind;
  canDeletePrevious: boolean;
}

/** What a new backup will hold, and which kept backup it replaces. */
export function BackupIntro({ kind, canDeletePrevious }: BackupIntroProps): ReactElement {
  const { region } = useSettings();
  const counts = useRecordCounts().data;
  const previous = useKeptBackups().data?.find((backup) => backup.kind === kind);

  return (
    <>
      <Card>
        <RowContent
          icon={BACKUP_ICONS[kind]}
          title={t(`backup.create.intro.${kind}.title`)}
          subtitle={t(`backup.create.intro.${kind}.message`)}
        />
      </Card>
      {counts && <CountTable kind={kind} backupCounts={counts} />}
      {previous && canDeletePrevious && (
        <Text variant="secondary" color="textSecondary">
          {t('backup.create.replacesKept', {
            date: formatDate(previous.createdAt, region, 'withTime'),
          })}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('backup.create.privacy')}
      </Text>
    </>
  );
}
