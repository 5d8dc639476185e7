import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ContentColor, useContentColorStyles } from '../../theme/colorStyles';
import { type TextVariant, typography } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useContentColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[typography[variant], colorStyles[color], style]}
    />
  );
}
