import { type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useDevice } from '../../providers/servicesContext';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The window width, at the default text size, below which a label can outgrow an equal share.
const MIN_EQUAL_WIDTHS_WINDOW_WIDTH = 300;

export interface ResultOption<Value> {
  value: Value;
  label: string;
  tone: Tone;
  icon?: IconName;
}

interface ResultButtonsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ResultOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For short labels. With large text, widths still follow the labels. */
  hasEqualWidths?: boolean;
}

interface ResultButtonProps<Value> {
  option: ResultOption<Value>;
  isSelected: boolean;
  hasEqualWidth: boolean;
  onSelect: (value: Value) => void;
}

function ResultButton<Value>({
  option,
  isSelected,
  hasEqualWidth,
  onSelect,
}: ResultButtonProps<Value>): ReactElement {
  const styles = useStyles();
  const fillColor = useTheme().colors.tones[option.tone].color;
  const contentColor = isSelected ? 'textOnTone' : 'textSecondary';
  const { system } = useDevice();

  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={() => {
        system.playHaptic('selection');
        onSelect(option.value);
      }}
      style={[
        styles.button,
        hasEqualWidth && styles.equalWidth,
        isSelected && { backgroundColor: fillColor, borderColor: fillColor },
      ]}
    >
      {option.icon && <Icon name={option.icon} size={16} color={contentColor} />}
      <Text variant="action" color={contentColor} style={styles.label}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** A segmented control of wide buttons. The chosen one fills with its color. */
export function ResultButtons<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasEqualWidths = false,
}: ResultButtonsProps<Value>): ReactElement {
  const styles = useStyles();
  const canShareEqually = !useIsCompactLayout(MIN_EQUAL_WIDTHS_WINDOW_WIDTH);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ResultButton
          key={option.value}
          option={option}
          isSelected={option.value === value}
          hasEqualWidth={hasEqualWidths && canShareEqually}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: 68,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
