import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';

import { IsScreenOpeningContext } from './screenOpeningContext';

/** Keeps a pushed screen's first frame small, because its slide-in cannot start before that. */
export function ScreenOpeningProvider({ children }: PropsWithChildren): ReactElement {
  // Not a transition, which React would render together with a tab that mounts in the background.
  const isOpening = useDeferredValue(false, true);
  return <IsScreenOpeningContext value={isOpening}>{children}</IsScreenOpeningContext>;
}
