import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label still names the control for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="secondary" color="danger" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Sets its children side by side in equal widths, or stacks them when the layout is compact. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.columns, !isCompact && styles.sideBySide]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isCompact && styles.fill}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  columns: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', gap: spacing.sm },
});
