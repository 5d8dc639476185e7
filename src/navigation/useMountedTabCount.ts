import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

const MOUNT_INTERVAL_MS = 400;

/**
 * Counts from 1 to `tabCount` after launch, so that the tabs mount one at a time in the background
 * and a tap on one only has to show it. `navigation.preload` would reset a visited tab's params.
 */
export function useMountedTabCount(tabCount: number): number {
  const queryClient = useQueryClient();
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count === tabCount) return;
    const timer = setInterval(() => {
      // A screen that is waiting for its data comes first.
      if (queryClient.isFetching() === 0) startTransition(() => setCount(count + 1));
    }, MOUNT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, count, tabCount]);
  return count;
}
