import { startTransition, useEffect, useState } from 'react';

const BATCH_SIZE = 4;

/**
 * Returns how many of `totalCount` rows to render: about a screenful at first, then further
 * batches in transitions, which yield to taps and keystrokes.
 */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(BATCH_SIZE);
  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count + BATCH_SIZE));
  }, [count, totalCount]);
  return Math.min(count, totalCount);
}
