import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  startTransition,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HasFooterContext } from '../../providers/footerContext';
import { readableColumn, spacing } from '../../theme/metrics';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { InputScrollView } from './ScrollContent';

// FlashList's default on phones.
const DRAW_DISTANCE = 250;
// By default, the visible rows are mounted two at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> & {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: string;
  /** The list scrolls to the row at `index` whenever `requestId` changes. */
  scrollTarget?: { index: number; requestId: number };
  /** Keeps a row's focused input above the keyboard. */
  hasInputs?: boolean;
};

/** A virtualized screen body. Rows are recycled, so a part that keeps state needs its item's key. */
export function List<Item>({
  scrollResetKey,
  scrollTarget,
  hasInputs = false,
  ...props
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasFooter = useContext(HasFooterContext);
  const isMotionReduced = useReducedMotion();
  // The first frame renders only the visible rows.
  const [drawDistance, setDrawDistance] = useState(0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const scrollToTarget = useEffectEvent(() => {
    if (!scrollTarget) return;
    void listRef.current?.scrollToIndex({
      index: scrollTarget.index,
      viewOffset: -spacing.lg,
      animated: !isMotionReduced,
    });
  });
  useEffect(() => scrollToTarget(), [scrollTarget?.requestId]);

  return (
    <View style={styles.column}>
      <FlashList
        {...props}
        ref={listRef}
        drawDistance={drawDistance}
        overrideProps={OVERRIDE_PROPS}
        onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
        // In a sorted list, keeping the position would hide a row that is inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // Also ends the editing of an input before its row can be recycled.
        keyboardDismissMode="on-drag"
        renderScrollComponent={hasInputs ? InputScrollView : undefined}
        contentContainerStyle={hasFooter ? styles.contentAboveFooter : styles.content}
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
  contentAboveFooter: { padding: spacing.lg },
  gap: { height: spacing.md },
});
