import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countItems, ITEM_RESULTS, type ResultCounts } from '../../domain/checklistItem';
import type { CalendarDate } from '../../domain/dates';
import type { InspectionEntry } from '../../domain/portfolio';
import { getRepairDate } from '../../domain/repair';
import { describeDaysLeft, describeExpiry } from '../../i18n/describeInspection';
import { formatDate, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { RESULT_APPEARANCES, STATUS_APPEARANCES } from '../inspections/appearance';
import { StatusPill } from '../inspections/StatusPill';

function ResultCountRow({ counts }: { counts: ResultCounts }): ReactElement {
  const { colors } = useTheme();
  const results = counts.unanswered > 0 ? [...ITEM_RESULTS, 'unanswered' as const] : ITEM_RESULTS;
  return (
    <View style={[styles.counts, { borderTopColor: colors.divider }]}>
      {results.map((result) => {
        const label = t(`labels.itemResult.${result}`);
        const count = counts[result];
        return (
          <View
            key={result}
            accessible
            role="img"
            aria-label={t('inspectionDetail.resultCount', { label, count })}
            style={styles.count}
          >
            <Text
              variant="screenTitle"
              color={count > 0 ? RESULT_APPEARANCES[result].tone : 'neutral'}
            >
              {count}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** "Pass · 21 days left", or "Fail · Repaired 9 Jan 2027". */
function describeResult(inspection: InspectionEntry, today: CalendarDate): string {
  const { overallResult, expiryDate, dateStatus, isCurrent, property } = inspection;
  const repairDate = getRepairDate(inspection);
  return joinParts([
    overallResult ? t(`labels.overallResult.${overallResult}`) : t('inspectionDetail.noResult'),
    repairDate && t('renewal.repair.repaired', { date: formatDate(repairDate, property.region) }),
    isCurrent && dateStatus !== 'valid' ? expiryDate && describeDaysLeft(expiryDate, today) : null,
  ]);
}

export function ResultCard({ inspection }: { inspection: InspectionEntry }): ReactElement {
  const { tones } = useTheme().colors;
  const today = useToday();
  const { status, resultCounts } = inspection;
  const edgeColor = tones[STATUS_APPEARANCES[status].tone].color;

  return (
    <Card style={[styles.card, { borderLeftColor: edgeColor }]}>
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          <Text variant="section">{describeExpiry(inspection)}</Text>
          <Text variant="secondary" color="textSecondary">
            {describeResult(inspection, today)}
          </Text>
        </View>
        <StatusPill status={status} />
      </View>
      {countItems(resultCounts) > 0 && <ResultCountRow counts={resultCounts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
  count: { flexGrow: 1, minWidth: 48, alignItems: 'center' },
});
