import { startTransition, useEffect, useState } from 'react';

/**
 * False in the first render. The render that follows is interruptible, so input comes first.
 * `useDeferredValue` would skip its initial value in a component that is itself mounted late.
 */
export function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  useEffect(() => startTransition(() => setIsPastFirstFrame(true)), []);
  return isPastFirstFrame;
}
