import { startTransition, useEffect, useState } from 'react';

/**
 * False in the first render. The render that follows is interruptible, so input comes first.
 * `useDeferredValue` would skip its initial value in a screen's body, which is itself deferred.
 */
export function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  useEffect(() => startTransition(() => setIsPastFirstFrame(true)), []);
  return isPastFirstFrame;
}
