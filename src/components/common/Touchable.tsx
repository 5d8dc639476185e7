import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  type AccessibilityProps,
  Platform,
  Pressable,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { IsInertContext } from '../../providers/inertContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  role?: Role;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 44 pt target and the platform's press feedback. */
export function Touchable({
  onPress,
  role = 'button',
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const isInert = useContext(IsInertContext);
  const restingStyle = [styles.touchable, style];
  return (
    <Pressable
      {...props}
      role={role}
      disabled={isDisabled}
      focusable={!isInert}
      onPress={() => onPress()}
      android_ripple={{ color: colors.pressed, foreground: true }}
      // A style function renders the control on each press and release. The ripple needs neither.
      style={
        Platform.OS === 'android'
          ? restingStyle
          : ({ pressed }) => [restingStyle, pressed && styles.pressed]
      }
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to rounded corners.
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
