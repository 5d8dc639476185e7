import type { ReactElement } from 'react';

import { useKeptBackups } from '../../hooks/useKeptBackups';
import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';
import { RowCard } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { KeptBackupRow } from './KeptBackupRow';

/** A Settings section for the backups that the system's file picker cannot see. */
export function KeptBackups(): ReactElement | null {
  const query = useKeptBackups();

  if (query.isError) {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('backup.kept.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (!query.data?.length) return null;

  return (
    <Section title={t('backup.kept.title')}>
      <RowCard>
        {query.data.map((backup) => (
          <KeptBackupRow key={backup.file.name} backup={backup} />
        ))}
      </RowCard>
      <Text variant="secondary" color="textSecondary">
        {t('backup.kept.hint')}
      </Text>
    </Section>
  );
}
