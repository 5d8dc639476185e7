import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useContentColorStyles } from '../../theme/colorStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is the one primary action of a screen. `link` is a small inline action. */
  variant?: 'filled' | 'tonal' | 'link';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

// Paper's Button truncates its label to one line, which large text would clip.
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const colorStyles = useContentColorStyles();
  const shownTone = isDisabled ? 'neutral' : tone;
  const isFilled = variant === 'filled' && !isDisabled;
  const isLink = variant === 'link';
  const { color, tint } = colors.tones[shownTone];
  const contentColor = isFilled ? 'textOnTone' : shownTone;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        !isLink && [styles.solid, { backgroundColor: isFilled ? color : tint }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colorStyles[contentColor].color} />}
      {icon && !isLoading && <Icon name={icon} size={isLink ? 18 : 20} color={contentColor} />}
      <Text
        variant={isLink ? 'action' : 'button'}
        color={contentColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  solid: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
