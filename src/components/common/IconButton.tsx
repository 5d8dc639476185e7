import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentColor } from '../../theme/colorStyles';
import { radius } from '../../theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ContentColor;
  isDisabled?: boolean;
  /** In a `Row`, lines the icon up with the chevrons and leaves the text more room. */
  isTrailing?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isTrailing,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, isTrailing && styles.trailing, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  trailing: { marginHorizontal: -10 },
  disabled: { opacity: 0.35 },
});
