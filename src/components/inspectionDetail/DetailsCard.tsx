import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates';
import type { InspectionEntry } from '../../domain/portfolio';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useReminderDates } from '../../hooks/useReminderDates';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, formatList } from '../../i18n/format';
import { getRegistrationLabel } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';

import type { DetailProps } from './detailProps';

/** Empty unless the reminders will fire. */
function useScheduledDates({ isCurrent, expiryDate }: InspectionEntry): CalendarDate[] {
  const dates = useReminderDates(expiryDate);
  const { remindersEnabled } = useSettings();
  const status = useReminderStatus();
  const isScheduling = remindersEnabled && status?.permission === 'granted' && !status.hasFailed;
  return isScheduling && isCurrent ? dates : [];
}

interface DetailRowProps {
  label: string;
  value: string;
}

/** A value that does not fit beside its label moves under it. With large text, all do. */
function DetailRow({ label, value }: DetailRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={isStacked && styles.stackedLabel}>
        {label}
      </Text>
      <Text variant="rowTitle" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function DetailsCard({ inspection, record }: Omit<DetailProps, 'portfolio'>): ReactElement {
  const { region } = inspection.property;
  const { notes } = record.inspection;
  // The last date carries the year, which may be ten years ahead.
  const reminderDates = useScheduledDates(inspection).map((date, dateIndex, dates) =>
    formatDate(date, region, dateIndex === dates.length - 1 ? 'short' : 'dayAndMonth'),
  );
  const details: [label: string, value: string | null][] = [
    [
      t('inspectionDetail.covers'),
      inspection.isCommonAreaOnly ? t('newInspection.commonAreasOnly') : null,
    ],
    [t('labels.field.inspectionDate'), formatDate(inspection.inspectionDate, region)],
    [t('labels.field.inspector'), inspection.inspectorName],
    [t('labels.field.company'), inspection.inspectorCompany],
    [getRegistrationLabel(inspection.type, region), inspection.inspectorRegNo],
    [t('labels.field.certificateRef'), inspection.certificateRef],
    [t('inspectionDetail.reminders'), formatList(reminderDates)],
  ];

  return (
    <RowCard>
      {details.map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
      {notes !== null && (
        <View accessible style={styles.notes}>
          <Text color="textSecondary">{t('labels.field.notes')}</Text>
          <Text>{notes}</Text>
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  stackedLabel: { width: '100%' },
  value: { flexShrink: 1 },
  notes: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
});
