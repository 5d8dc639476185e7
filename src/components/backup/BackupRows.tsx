import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

import { BACKUP_ICONS } from './backupIcons';

/** The backup and restore card in Settings. */
export function BackupRows(): ReactElement {
  const navigation = useNavigation();
  const { region, lastFullBackupAt } = useSettings();

  return (
    <RowCard>
      <Row
        icon={BACKUP_ICONS.full}
        title={t('backup.rows.full')}
        subtitle={
          lastFullBackupAt === null
            ? t('backup.rows.fullNeverSaved')
            : t('backup.rows.fullLastSaved', { date: formatDate(lastFullBackupAt, region) })
        }
        onPress={() => navigation.navigate('Backup', { kind: 'full' })}
      />
      <Row
        icon={BACKUP_ICONS.light}
        title={t('backup.rows.light')}
        subtitle={t('backup.rows.lightHint')}
        onPress={() => navigation.navigate('Backup', { kind: 'light' })}
      />
      <Row
        icon="backup-restore"
        title={t('backup.rows.restore')}
        subtitle={t('backup.rows.restoreHint')}
        onPress={() => navigation.navigate('Restore')}
      />
    </RowCard>
  );
}
