import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TILE_STATUSES, type TileStatus } from '../../domain/dashboard';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOpenInspectionList } from '../../hooks/useOpenInspectionList';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { STATUS_APPEARANCES } from '../inspections/appearance';

// Scaled with the text, so that the tiles wrap before a word does.
const MIN_TILE_WIDTH = 88;
// A longer count needs the icon's space.
const MAX_COUNT_WITH_ICON = 999;

const TILE_APPEARANCES = {
  overdue: STATUS_APPEARANCES.overdue,
  expiring: STATUS_APPEARANCES.expiring,
  all: { tone: 'primary', icon: 'clipboard-check-outline' },
} as const;

function CountTile({ status, count }: { status: TileStatus; count: number }): ReactElement {
  const openInspectionList = useOpenInspectionList();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const name = t(`dashboard.tiles.${status}`);
  const { tone, icon } = TILE_APPEARANCES[status];
  const color = count === 0 ? 'neutral' : tone;
  const cardProps = {
    accessibilityLabel: t('dashboard.tileLabel', { name, count }),
    onPress: () => openInspectionList(status),
  };

  // Three stacked tiles would fill the screen, so each takes a single line.
  if (hasLargeText) {
    return (
      <Card {...cardProps} style={styles.row}>
        <Icon name={icon} color={color} />
        <Text variant="secondary" color="textSecondary" style={styles.rowName}>
          {name}
        </Text>
        <Text variant="title" color={color}>
          {count}
        </Text>
      </Card>
    );
  }
  return (
    <Card {...cardProps} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <View style={styles.countLine}>
        <Text variant="count" color={color}>
          {count}
        </Text>
        {count <= MAX_COUNT_WITH_ICON && <Icon name={icon} size={20} color={color} />}
      </View>
      <Text variant="secondary" color="textSecondary">
        {name}
      </Text>
    </Card>
  );
}

export function CountTiles({ counts }: { counts: Record<TileStatus, number> }): ReactElement {
  return (
    <View style={styles.tiles}>
      {TILE_STATUSES.map((status) => (
        <CountTile key={status} status={status} count={counts[status]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.md },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  rowName: { flex: 1 },
  countLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
