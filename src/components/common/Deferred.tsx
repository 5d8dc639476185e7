import type { PropsWithChildren, ReactNode } from 'react';

import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';

/** Mounts a large screen body one frame late, so that the screen starts to slide in at once. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useIsPastFirstFrame() ? children : null;
}
