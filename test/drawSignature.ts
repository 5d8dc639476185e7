import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './renderApp';

const DEFAULT_STROKE = [
  { x: 40, y: 120 },
  { x: 90, y: 60 },
  { x: 160, y: 130 },
];

/** Draws one stroke of two or more points on the signature pad that is open. */
export async function drawStroke([firstPoint, ...otherPoints] = DEFAULT_STROKE) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-stroke'), [
      { state: State.BEGAN, ...firstPoint },
      { state: State.ACTIVE, ...firstPoint },
      ...otherPoints,
      { state: State.END },
    ]),
  );
  await flushUpdates();
}
