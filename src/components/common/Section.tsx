import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; icon?: IconName; accessibilityLabel?: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The touch target overlaps the gaps, so that headers with and without an action are alike.
  action: { marginVertical: -11, marginRight: -spacing.xs },
});
