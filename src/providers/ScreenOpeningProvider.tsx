import type { PropsWithChildren, ReactElement } from 'react';

import { useIsPastFirstFrame } from '../hooks/useIsPastFirstFrame';

import { IsScreenOpeningContext } from './screenOpeningContext';

/** Wraps each route, because the slide-in cannot start until the route's first frame is mounted. */
export function ScreenOpeningProvider({ children }: PropsWithChildren): ReactElement {
  const isOpening = !useIsPastFirstFrame();
  return <IsScreenOpeningContext value={isOpening}>{children}</IsScreenOpeningContext>;
}
