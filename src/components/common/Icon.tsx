import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { type ReactElement } from 'react';

import { type ContentColor, useContentColorStyles } from '../../theme/colorStyles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  const colorStyles = useContentColorStyles();
  return (
    <MaterialDesignIcons name={name} size={size} color={colorStyles[color].color} aria-hidden />
  );
}
