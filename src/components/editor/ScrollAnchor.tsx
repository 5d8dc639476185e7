import { type ReactElement, type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme/metrics';

// Content above can still be loading on mount. Later shifts come from the user's own edits.
const FOLLOW_LAYOUT_MS = 500;

interface ScrollAnchorProps {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A direct child of `FormContent` that takes no space, and scrolls to itself on mount. */
export function ScrollAnchor({ scrollRef }: ScrollAnchorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const firstLayoutTimeRef = useRef<number | null>(null);

  function scrollToAnchor({ nativeEvent }: LayoutChangeEvent): void {
    if (firstLayoutTimeRef.current === null) firstLayoutTimeRef.current = Date.now();
    if (Date.now() - firstLayoutTimeRef.current > FOLLOW_LAYOUT_MS) return;
    const y = nativeEvent.layout.y - spacing.lg;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return <View onLayout={scrollToAnchor} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  // Cancels its own height and the gap that follows it.
  anchor: { height: 1, marginBottom: -spacing.md - 1 },
});
