import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countResults, ITEM_RESULTS } from '../../domain/checklistItem';
import type { InspectionRecord } from '../../domain/records';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatDate, joinParts } from '../../i18n/format';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { RESULT_APPEARANCES } from '../inspections/appearance';

function ResultSummary({ items }: Pick<InspectionRecord, 'items'>): ReactElement {
  const isCompact = useIsCompactLayout();
  const counts = countResults(items);
  const pills = [...ITEM_RESULTS, 'unanswered' as const]
    .filter((result) => counts[result] > 0)
    .map((result) => ({
      ...RESULT_APPEARANCES[result],
      label: t(`signature.resultCount.${result}`, { count: counts[result] }),
    }));

  if (isCompact) return <Text variant="label">{joinParts(pills.map(({ label }) => label))}</Text>;
  return (
    <View style={styles.counts}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}

/** What the inspector signs for. It scrolls when space is short, because the pad must not. */
export function SigningStatement({ record }: { record: InspectionRecord }): ReactElement {
  const { inspection, property, items } = record;
  const isCompact = useIsCompactLayout();
  const summary = items.length > 0 && <ResultSummary items={items} />;

  return (
    <ScrollView
      persistentScrollbar
      tabIndex={0}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {isCompact && summary}
      {!isCompact && (
        <Text variant="rowTitle" role="heading">
          {t('signature.title')}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('signature.statement', {
          inspector: inspection.inspectorName ?? t('signature.unnamedInspector'),
          name: getInspectionName(inspection, property.region),
          target: getTargetName(record, ', '),
          date: formatDate(inspection.inspectionDate, property.region),
        })}
      </Text>
      {!isCompact && summary}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
