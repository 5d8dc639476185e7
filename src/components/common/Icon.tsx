import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';

import { useTheme } from '../../theme/theme';

import { type ContentColor, getContentColor } from './Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={getContentColor(colors, color)}
      aria-hidden
    />
  );
});
