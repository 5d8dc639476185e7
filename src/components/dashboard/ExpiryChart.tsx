import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countExpiries, type ExpiryMonth } from '../../domain/upcomingExpiries';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const EMPTY_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;
// Twelve columns must fit the narrowest phone.
const MAX_LABEL_FONT_SCALE = 1.2;

interface MonthBarProps {
  monthName: string;
  count: number;
  maxCount: number;
}

function MonthBar({ monthName, count, maxCount }: MonthBarProps): ReactElement {
  const styles = useStyles();
  const height = EMPTY_BAR_HEIGHT + ((MAX_BAR_HEIGHT - EMPTY_BAR_HEIGHT) * count) / maxCount;
  return (
    <View style={styles.column}>
      {count > 0 && (
        <Text variant="badge" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {count}
        </Text>
      )}
      <View style={[styles.bar, count === 0 && styles.emptyBar, { height }]} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {monthName.charAt(0)}
      </Text>
    </View>
  );
}

/** One bar a month, or nothing when no record expires. Opens the list behind the bars. */
export function ExpiryChart({ months }: { months: ExpiryMonth[] }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { region } = useSettings();
  if (countExpiries(months) === 0) return null;

  const bars = months.map(({ startDate, inspections }) => ({
    monthName: formatDate(startDate, region, 'longMonth'),
    count: inspections.length,
  }));
  const maxCount = Math.max(...bars.map((bar) => bar.count));
  const barDescriptions = bars
    .filter((bar) => bar.count > 0)
    .map((bar) => t('dashboard.chart.month', bar));

  return (
    <Card
      accessibilityLabel={joinParts([t('dashboard.chart.title'), ...barDescriptions], ', ')}
      onPress={() => navigation.navigate('Upcoming')}
    >
      <View style={styles.titleLine}>
        <Text variant="rowTitle" style={styles.title}>
          {t('dashboard.chart.title')}
        </Text>
        <Icon name="chevron-right" />
      </View>
      <View style={styles.columns}>
        {bars.map((bar) => (
          <MonthBar key={bar.monthName} {...bar} maxCount={maxCount} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '62%', maxWidth: 28, borderRadius: radius.field, backgroundColor: colors.chart },
  emptyBar: { backgroundColor: colors.border },
}));
