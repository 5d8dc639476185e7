import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radius, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { HeaderSurface } from '../common/Header';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

interface OnboardingStepProps {
  picture: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A first-launch screen. Its tall header scrolls with the content, for small phones and large text. */
export function OnboardingStep({
  picture,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Screen header={<HeaderSurface />} footer={footer}>
      <ScrollView bounces={false} tabIndex={0}>
        <View style={styles.hero}>
          {!isCompact && picture}
          <Text
            variant="count"
            color="headerText"
            role="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.heroText}
          >
            {title}
          </Text>
          <Text color="headerTextSecondary" style={styles.heroText}>
            {message}
          </Text>
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  heroText: { textAlign: 'center', maxWidth: 420 },
  content: { ...readableColumn, padding: spacing.lg, gap: spacing.md },
}));
