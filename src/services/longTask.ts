// Progress and cancellation for work that takes longer than a tap.

export interface TaskProgress {
  /** User-visible text. */
  stage: string;
  /** Null while the amount of work is unknown. */
  steps: { completedCount: number; totalCount: number } | null;
  canCancel: boolean;
}

export interface TaskControl {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

export class CancellationError extends Error {
  constructor() {
    super('Task cancelled: signal.aborted=true');
    this.name = 'CancellationError';
  }
}

// A timer can take a whole frame, so yielding after every step would dominate short steps.
const YIELD_INTERVAL_MS = 50;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError();
}

/** Awaiting a resolved promise is not enough: rendering and touches wait for a macrotask. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reports a stage of unknown length, and lets the screen show it before the work starts. */
export async function startStage(
  { signal, onProgress }: TaskControl,
  stage: string,
  { canCancel } = { canCancel: true },
): Promise<void> {
  onProgress({ stage, steps: null, canCancel });
  await yieldToEventLoop();
  throwIfAborted(signal);
}

/** Runs `runStep` on each item in turn. Rejects with `CancellationError` once aborted. */
export async function runSteps<Item>(
  { signal, onProgress }: TaskControl,
  stage: string,
  items: readonly Item[],
  runStep: (item: Item) => Promise<void>,
): Promise<void> {
  function reportProgress(completedCount: number): void {
    onProgress({ stage, steps: { completedCount, totalCount: items.length }, canCancel: true });
  }

  throwIfAborted(signal);
  reportProgress(0);
  let lastYieldTime = Date.now();
  for (const [itemIndex, item] of items.entries()) {
    await runStep(item);
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      reportProgress(itemIndex + 1);
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    throwIfAborted(signal);
  }
}
