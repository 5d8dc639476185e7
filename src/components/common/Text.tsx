import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { type TextVariant, typography } from '../../theme/typography';

export type ContentColor =
  Tone | 'text' | 'textSecondary' | 'textOnTone' | 'headerText' | 'headerTextSecondary';

export function getContentColor(colors: Colors, color: ContentColor): string {
  switch (color) {
    case 'primary':
    case 'danger':
    case 'warning':
    case 'success':
    case 'neutral':
      return colors.tones[color].color;
    default:
      return colors[color];
  }
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[typography[variant], { color: getContentColor(colors, color) }, style]}
    />
  );
});
