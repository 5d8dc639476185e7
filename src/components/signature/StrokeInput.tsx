import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { StrokesSvg } from './StrokesSvg';
import type { Point, Stroke } from '../../domain/signature';

type StrokeListener = (stroke: Stroke) => void;

function createStrokeGesture(onChange: StrokeListener, onEnd: StrokeListener): PanGesture {
  let stroke: Stroke = [];

  function appendPoint({ x, y }: Point): void {
    stroke = [...stroke, { x, y }];
    onChange(stroke);
  }

  function endStroke(): void {
    if (stroke.length > 0) onEnd(stroke);
    stroke = [];
    onChange(stroke);
  }

  // A tap never activates the gesture, so a stroke spans onBegin to onFinalize.
  return Gesture.Pan()
    .withTestId('signature-stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize(endStroke);
}

interface StrokeInputProps {
  /** Must be memoized: a new function discards the stroke in progress. */
  onStrokeEnd: StrokeListener;
}

/** Covers its parent and holds the stroke in progress, so a move re-renders nothing else. */
export function StrokeInput({ onStrokeEnd }: StrokeInputProps): ReactElement {
  const [stroke, setStroke] = useState<Stroke>([]);
  const gesture = useMemo(() => createStrokeGesture(setStroke, onStrokeEnd), [onStrokeEnd]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <StrokesSvg strokes={[stroke]} />
      </View>
    </GestureDetector>
  );
}
