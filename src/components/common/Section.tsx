import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/metrics';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

// The window width, at the default text size, below which the action leaves a title no room.
const MIN_ONE_LINE_WINDOW_WIDTH = 190;

interface SectionProps {
  title: string;
  action?: { label: string; icon?: IconName; accessibilityLabel?: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const isStacked = useIsCompactLayout(MIN_ONE_LINE_WINDOW_WIDTH);
  return (
    <View style={styles.section}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <Text variant="section" role="heading" style={!isStacked && styles.title}>
          {title}
        </Text>
        {action && (
          <Button
            variant="link"
            {...action}
            style={isStacked ? styles.stackedAction : styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeader: { alignItems: 'flex-start' },
  stackedAction: { marginLeft: -spacing.xs },
  title: { flex: 1 },
  // The touch target overlaps the gaps, so that headers with and without an action are alike.
  action: { marginVertical: -11, marginRight: -spacing.xs },
});
