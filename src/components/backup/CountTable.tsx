import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackupKind } from '../../domain/backup/backupFileName';
import {
  type RecordCounts,
  SUMMARY_TABLE_NAMES,
  type SummaryTableName,
} from '../../domain/backup/backupSummary';
import { useHasLargeText } from '../../hooks/useHasLargeText';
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

function ColumnHeaders(): ReactElement {
  const isStacked = useHasLargeText();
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
  // With large text, two counts leave no room for the label on their line.
  const comparisonLabelStyle = useHasLargeText() ? styles.stackedLabel : styles.label;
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
      <Text color="textSecondary" style={phoneCounts ? comparisonLabelStyle : styles.singleLabel}>
        {label}
      </Text>
      <Text
        variant={isOmitted ? 'body' : 'rowTitle'}
        color={isOmitted ? 'textSecondary' : 'text'}
        style={phoneCounts && styles.value}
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
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  label: { flex: 4 },
  singleLabel: { flexGrow: 1 },
  stackedLabel: { width: '100%' },
  value: { flex: 3, textAlign: 'right' },
});
