import { type ReactElement, type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme/metrics';

interface ScrollAnchorProps {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A direct child of `ScrollContent` that takes no space, and scrolls to itself once on mount. */
export function ScrollAnchor({ scrollRef }: ScrollAnchorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const hasScrolledRef = useRef(false);

  function scrollToAnchor({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = nativeEvent.layout.y - spacing.lg;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return <View onLayout={scrollToAnchor} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  // Cancels its own height and the gap that follows it.
  anchor: { height: 1, marginBottom: -spacing.md - 1 },
});
