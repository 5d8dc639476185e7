import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BackupKind } from '../../domain/backup/backupFileName';
import {
  type RecordCounts,
  SUMMARY_TABLE_NAMES,
  type SummaryTableName,
} from '../../domain/backup/backupSummary';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';

interface CountTableProps {
  kind: BackupKind;
  backupCounts: RecordCounts;
  /** Adds a second column, for comparison. */
  phoneCounts?: RecordCounts;
}

const MAX_INLINE_FONT_SCALE = 1.3;

/** With large text, a label takes a line of its own above the counts. */
function useIsStacked(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}

function ColumnHeaders(): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View aria-hidden style={styles.row}>
      {!isStacked && <View style={styles.label} />}
      <Text variant="label" color="textSecondary" style={styles.value}>
        {t('backup.restore.inBackup')}
      </Text>
      <Text variant="label" color="textSecondary" style={styles.value}>
        {t('backup.restore.onPhone')}
      </Text>
    </View>
  );
}

function CountRow({
  tableName,
  kind,
  backupCounts,
  phoneCounts,
}: CountTableProps & { tableName: SummaryTableName }): ReactElement {
  const isStacked = useIsStacked();
  const label = t(`backup.contents.${tableName}`);
  const isOmitted = kind === 'light' && (tableName === 'photos' || tableName === 'attachments');
  const backupCount = isOmitted ? t('backup.contents.omitted') : backupCounts[tableName];
  const phoneCount = phoneCounts?.[tableName];
  const description =
    phoneCount === undefined
      ? `${label}: ${backupCount}`
      : t('backup.restore.comparison', { label, backupCount, phoneCount });

  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      <Text color="textSecondary" style={isStacked ? styles.stackedLabel : styles.label}>
        {label}
      </Text>
      <Text
        variant={isOmitted ? 'body' : 'rowTitle'}
        color={isOmitted ? 'textSecondary' : 'text'}
        style={styles.value}
      >
        {backupCount}
      </Text>
      {phoneCount !== undefined && <Text style={styles.value}>{phoneCount}</Text>}
    </View>
  );
}

/** What a backup holds. */
export function CountTable(props: CountTableProps): ReactElement {
  return (
    <RowCard>
      {props.phoneCounts && <ColumnHeaders />}
      {SUMMARY_TABLE_NAMES.map((tableName) => (
        <CountRow key={tableName} tableName={tableName} {...props} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  label: { flex: 4 },
  stackedLabel: { width: '100%' },
  value: { flex: 3, textAlign: 'right' },
});
