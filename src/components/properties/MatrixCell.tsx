import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CoverageCell } from '../../domain/coverage';
import type { Region } from '../../domain/region';
import { getWorstStatus } from '../../domain/status';
import { describeCell, describeCellBriefly } from '../../i18n/describeCoverage';
import { getShortTypeName, getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { STATUS_APPEARANCES } from '../inspections/appearance';

import { MISSING_APPEARANCE } from './appearance';

const OPTIONAL_APPEARANCE = { tone: 'neutral', icon: 'plus' } as const;

interface MatrixCellProps {
  cell: CoverageCell;
  targetName: string;
  region: Region;
  /** Two cells a line, each naming its type, in place of four under column headers. */
  isWide: boolean;
  onPress: () => void;
}

export function MatrixCell({
  cell,
  targetName,
  region,
  isWide,
  onPress,
}: MatrixCellProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const { type, inspection, isRequired } = cell;
  const emptyAppearance = isRequired ? MISSING_APPEARANCE : OPTIONAL_APPEARANCE;
  const { tone, icon } = inspection
    ? STATUS_APPEARANCES[getWorstStatus([inspection]) ?? 'none']
    : emptyAppearance;
  const { color, tint } = colors.tones[tone];

  return (
    <Touchable
      aria-label={t('properties.matrix.cell', {
        target: targetName,
        type: getTypeName(type, region),
        description: describeCell(cell, today),
      })}
      onPress={onPress}
      style={[
        styles.cell,
        isWide ? styles.wide : styles.narrow,
        inspection
          ? { backgroundColor: tint }
          : [styles.empty, { borderColor: isRequired ? color : colors.border }],
      ]}
    >
      <Icon name={icon} size={17} color={tone} />
      {isWide && (
        <Text variant="caption" color={tone} style={styles.text}>
          {getShortTypeName(type, region)}
        </Text>
      )}
      <Text variant="badge" color={tone} style={styles.text}>
        {inspection ? describeCellBriefly(inspection, today) : t('properties.matrix.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  narrow: { flex: 1 },
  wide: { flexGrow: 1, flexBasis: '40%' },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
  text: { textAlign: 'center', letterSpacing: -0.2 },
});
