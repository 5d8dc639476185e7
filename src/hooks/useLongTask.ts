import { useCallback, useEffect, useRef, useState } from 'react';

import { t } from '../i18n/translate';
import { CancellationError, type TaskControl, type TaskProgress } from '../services/longTask';

export interface LongTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Resolves to null when the task was cancelled. Call it from `useAction`. */
  run: <Result>(task: (control: TaskControl) => Promise<Result>) => Promise<Result | null>;
  cancel: () => void;
}

/** Tracks the progress of one task at a time. Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  async function run<Result>(
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | null> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress({ stage: t('backup.stages.starting'), steps: null, canCancel: true });
    try {
      return await task({ signal: controller.signal, onProgress: setProgress });
    } catch (error) {
      if (error instanceof CancellationError) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return { progress, run, cancel };
}
