import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { isBackupDue } from '../../domain/backup/backupReminder';
import type { Portfolio } from '../../domain/portfolio';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

import { BACKUP_ICONS } from './backupIcons';

/** A card of one row for the Dashboard, or nothing while no backup is due. */
export function BackupReminderRow({ portfolio }: { portfolio: Portfolio }): ReactElement | null {
  const navigation = useNavigation();
  const { region, lastFullBackupAt } = useSettings();
  const isDue = useMemo(
    () => isBackupDue(portfolio, lastFullBackupAt),
    [portfolio, lastFullBackupAt],
  );
  if (!isDue) return null;

  return (
    <RowCard>
      <Row
        icon={BACKUP_ICONS.full}
        tone="neutral"
        title={t('backup.reminder.title')}
        subtitle={
          lastFullBackupAt === null
            ? t('backup.reminder.neverSaved')
            : t('backup.reminder.lastSaved', { date: formatDate(lastFullBackupAt, region) })
        }
        onPress={() => navigation.navigate('Backup', { kind: 'full' })}
      />
    </RowCard>
  );
}
