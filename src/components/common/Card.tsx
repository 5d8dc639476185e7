import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CARD_SHADOW, radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** For a pressable card whose action is running. */
  isBusy?: boolean;
}

/** A padded card whose children are stacked with a gap. */
export function Card({
  children,
  style,
  onPress,
  accessibilityLabel,
  isBusy,
}: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[styles.card, styles.padded, style]}
    >
      {children}
    </Touchable>
  );
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `RowCard`, for virtualized lists. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: CARD_SHADOW },
  padded: { padding: 14, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.divider },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
