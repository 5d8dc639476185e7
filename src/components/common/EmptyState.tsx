import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Secondary actions. */
  children?: ReactNode;
}

/** Fills the free space of a `ScrollContent`. Also used for errors and for "no match". */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  // On the smallest phones, the action needs the picture's space to be in sight.
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      {!isCompact && <IconDisc icon={icon} tone={tone} size={112} />}
      <View style={styles.texts}>
        <Text variant="title" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm, maxWidth: 340 },
  centered: { textAlign: 'center' },
  action: { paddingHorizontal: spacing.xl, maxWidth: '100%' },
});
