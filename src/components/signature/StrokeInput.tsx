import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Point, Stroke } from '../../domain/signature';

import { StrokesSvg } from './StrokesSvg';

type StrokeListener = (stroke: Stroke) => void;

interface StrokeRecorder {
  appendPoint: (point: Point) => void;
  endStroke: () => void;
}

// Separate from the gesture, because Babel turns callbacks that are declared beside one into
// worklets, and each worklet would get its own copy of `stroke`.
function createStrokeRecorder(onChange: StrokeListener, onEnd: StrokeListener): StrokeRecorder {
  let stroke: Stroke = [];
  return {
    appendPoint({ x, y }) {
      // A finger at rest repeats its position, and a tap must remain one point.
      const lastPoint = stroke.at(-1);
      if (lastPoint?.x === x && lastPoint.y === y) return;
      stroke = [...stroke, { x, y }];
      onChange(stroke);
    },
    endStroke() {
      if (stroke.length > 0) onEnd(stroke);
      stroke = [];
      onChange(stroke);
    },
  };
}

/** A tap may never activate the gesture, so a stroke lasts from `onBegin` to `onFinalize`. */
function createStrokeGesture(recorder: StrokeRecorder): PanGesture {
  return Gesture.Pan()
    .withTestId('signature-stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(recorder.appendPoint)
    .onUpdate(recorder.appendPoint)
    .onFinalize(recorder.endStroke);
}

interface StrokeInputProps {
  /** Must be memoized: a new function discards the stroke in progress. */
  onStrokeEnd: StrokeListener;
}

/** Covers its parent and holds the stroke in progress, so a move re-renders nothing else. */
export function StrokeInput({ onStrokeEnd }: StrokeInputProps): ReactElement {
  const [stroke, setStroke] = useState<Stroke>([]);
  const gesture = useMemo(
    () => createStrokeGesture(createStrokeRecorder(setStroke, onStrokeEnd)),
    [onStrokeEnd],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <StrokesSvg strokes={[stroke]} />
      </View>
    </GestureDetector>
  );
}
