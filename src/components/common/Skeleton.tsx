import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { t } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

import { Card } from './Card';

// A shorter wait passes unnoticed, and a skeleton would only flicker.
const SKELETON_DELAY_MS = 200;
const LINE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;

export function Skeleton(): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View
      entering={FadeIn}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      {LINE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  disc: { width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.divider },
  shortLine: { width: '35%' },
}));
