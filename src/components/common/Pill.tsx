import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useTintStyles } from '../../theme/colorStyles';
import { radius, spacing } from '../../theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  icon: IconName;
  /** Replaces `label` for screen readers, where only the icon shows the status. */
  accessibilityLabel?: string;
}

/** A status as an icon, a word and a color together. */
export function Pill({ label, tone, icon, accessibilityLabel }: PillProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <View
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
      style={[styles.pill, tintStyles[tone]]}
    >
      <Icon name={icon} size={14} color={tone} />
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
