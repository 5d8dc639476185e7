import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** Shown while the chip is not selected. */
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

// Paper's Chip is 32 pt high and truncates its label.
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        trailingIcon && !isSelected && styles.withIcon,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name="check" size={16} color="primary" />}
      <Text color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !isSelected && <Icon name={trailingIcon} size={18} color="text" />}
    </Touchable>
  );
}

/** Wraps chips or pills onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withIcon: { gap: 2, paddingRight: spacing.sm },
  selected: { borderColor: colors.tones.primary.color, backgroundColor: colors.tones.primary.tint },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
