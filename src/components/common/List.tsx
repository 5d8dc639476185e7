import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, startTransition, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { readableColumn, spacing } from '../../theme/metrics';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// FlashList's default on phones.
const DRAW_DISTANCE = 250;

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
> & {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: string;
};

/** A virtualized screen body, padded like `ScrollContent`. Rows are recycled: keep no state in them. */
export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  // The first frame renders only the visible rows.
  const [drawDistance, setDrawDistance] = useState(0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.column}>
      <FlashList
        {...props}
        ref={listRef}
        drawDistance={drawDistance}
        onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
        // In a sorted list, keeping the position would hide a row that is inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

/** The `ItemSeparatorComponent` for a list of cards. */
export function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  column: { ...readableColumn, flex: 1 },
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gap: { height: spacing.md },
});
