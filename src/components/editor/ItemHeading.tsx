import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemResult } from '../../domain/checklistItem';
import { useTintStyles } from '../../theme/colorStyles';
import { radius, spacing } from '../../theme/metrics';
import { Text } from '../common/Text';
import { RESULT_APPEARANCES } from '../inspections/appearance';

interface ItemHeadingProps extends PropsWithChildren {
  index: number;
  text: string;
  result: ItemResult | null;
}

/** An item's number in the color of its result, its text, and then `children`. */
export function ItemHeading({ index, text, result, children }: ItemHeadingProps): ReactElement {
  const { tone } = RESULT_APPEARANCES[result ?? 'unanswered'];
  const tintStyles = useTintStyles();
  return (
    <View style={styles.heading}>
      <View style={[styles.number, tintStyles[tone]]}>
        <Text variant="label" color={tone}>
          {index + 1}
        </Text>
      </View>
      <Text variant="rowTitle" role="heading" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
