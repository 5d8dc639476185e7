import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type CoverageCell, type CoverageRow, isRecordMissing } from '../../domain/coverage';
import { STANDARD_TYPES } from '../../domain/inspectionType';
import type { Region } from '../../domain/region';
import type { Unit } from '../../domain/unit';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getShortTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TYPE_ICONS } from '../inspections/appearance';

import { MISSING_APPEARANCE } from './appearance';
import { MatrixCell } from './MatrixCell';

// "Room 12" fits beside its cells. A longer label goes above them.
const MAX_INLINE_LABEL_LENGTH = 7;
const INLINE_LABEL_WIDTH = 56;

// The window width, at the default text size, below which four cells do not fit on a line.
const MIN_FOUR_COLUMN_WIDTH = 300;

function ColumnHeaders({ region }: { region: Region }): ReactElement {
  return (
    // Each cell names its own type for screen readers.
    <View aria-hidden style={styles.cells}>
      {STANDARD_TYPES.map((type) => (
        <View key={type} style={styles.columnHeader}>
          <Icon name={TYPE_ICONS[type]} size={18} />
          <Text variant="caption" color="textSecondary">
            {getShortTypeName(type, region)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function MissingNote({ missingCount }: { missingCount: number }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={MISSING_APPEARANCE.icon} size={16} color={MISSING_APPEARANCE.tone} />
      <Text variant="secondary" color={MISSING_APPEARANCE.tone} style={styles.fill}>
        {t('properties.matrix.missingCount', { count: missingCount })}
      </Text>
    </View>
  );
}

interface CoverageMatrixProps {
  rows: readonly CoverageRow[];
  region: Region;
  onPressCell: (cell: CoverageCell, unit: Unit | null) => void;
}

/** One row per unit, and one column per standard type. */
export function CoverageMatrix({ rows, region, onPressCell }: CoverageMatrixProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasWideCells = useIsCompactLayout(MIN_FOUR_COLUMN_WIDTH);
  const hasInlineLabels =
    !useIsCompactLayout() &&
    rows.every(({ unit }) => unit !== null && unit.label.length <= MAX_INLINE_LABEL_LENGTH);
  const labelWidth = hasInlineLabels ? INLINE_LABEL_WIDTH * fontScale : undefined;
  const missingCount = rows.flatMap(({ cells }) => cells).filter(isRecordMissing).length;

  return (
    <Card style={styles.card}>
      {!hasWideCells && (
        <View style={{ paddingLeft: labelWidth }}>
          <ColumnHeaders region={region} />
        </View>
      )}
      {rows.map(({ unit, cells }) => (
        <View key={unit?.id ?? 'property'} style={hasInlineLabels ? styles.row : styles.stackedRow}>
          {unit && (
            <Text variant="label" style={{ width: labelWidth }}>
              {unit.label}
            </Text>
          )}
          <View
            style={[styles.cells, hasInlineLabels && styles.fill, hasWideCells && styles.wrapped]}
          >
            {cells.map((cell) => (
              <MatrixCell
                key={cell.type}
                cell={cell}
                targetName={unit?.label ?? t('labels.wholeProperty')}
                region={region}
                isWide={hasWideCells}
                onPress={() => onPressCell(cell, unit)}
              />
            ))}
          </View>
        </View>
      ))}
      {missingCount > 0 && <MissingNote missingCount={missingCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: spacing.xs, marginTop: 2 },
  cells: { flexDirection: 'row', gap: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  columnHeader: { flex: 1, alignItems: 'center' },
  note: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
});
