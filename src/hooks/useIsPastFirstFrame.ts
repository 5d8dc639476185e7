import { useDeferredValue } from 'react';

/** False in the first render. The render that follows is interruptible, so input comes first. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
