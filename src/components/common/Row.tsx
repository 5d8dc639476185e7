import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

// About two lines of the width that a badge leaves.
const MAX_LENGTH_BESIDE_BADGE = 48;

interface RowContentProps {
  title: string;
  /** One or more lines under the title. Empty lines are skipped. */
  subtitle?: string | null | readonly (string | null)[];
  icon?: IconName;
  /** Colors the icon, and for `danger` the title too. */
  tone?: Tone;
  /** A pill. It moves under the text when the layout is compact or the text is long. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** The inside of a row, for cards that start with one. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  badge,
  trailing,
}: RowContentProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const lines = [subtitle].flat().filter(Boolean);
  const hasLongText = [title, ...lines].some(
    (line) => (line?.length ?? 0) > MAX_LENGTH_BESIDE_BADGE,
  );
  const isBadgeStacked = isCompact || hasLongText;
  return (
    <View style={styles.content}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="rowTitle" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {lines.map((line, lineIndex) => (
          <Text key={lineIndex} variant="secondary" color="textSecondary">
            {line}
          </Text>
        ))}
        {isBadgeStacked && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isBadgeStacked && badge}
      {trailing}
    </View>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
}

/** A pressable row without a badge ends in a chevron, unless `trailing` is given (or null). */
export function Row({ onPress, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent trailing={!content.badge && <Icon name="chevron-right" />} {...content} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.content]}>
      {/* Widens the touch target. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.switchLabel}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 11, minHeight: 52 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  switchLabel: { flex: 1, marginVertical: -11, paddingVertical: 11 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
