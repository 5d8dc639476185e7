import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  role?: Role;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 44 pt target and press feedback. */
export function Touchable({
  onPress,
  role = 'button',
  isDisabled = false,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
