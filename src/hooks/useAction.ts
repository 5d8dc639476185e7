import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';

import { useDialogs } from '../providers/dialogsContext';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Turns an asynchronous task into a press handler. A failure is shown to the user. A press is
 * ignored while the task runs, and after it has navigated away, so a double tap acts once.
 */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const dialogs = useDialogs();
  const navigation = useContext(NavigationContext);
  const [isRunning, setIsRunning] = useState(false);
  // State would not change until the next render, which a second press can precede.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...args)
      .catch(dialogs.showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
