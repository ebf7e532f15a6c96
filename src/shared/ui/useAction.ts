import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import { useDialogs } from './dialogs/useDialogs';

export interface Action {
  run(): Promise<void>;
  isRunning: boolean;
}

/** Ignores a second tap while `operation` runs, and shows its error. */
export function useAction(operation: () => Promise<unknown>): Action {
  const { showToast } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before `isRunning` has been rendered.
  const lock = useRef(false);

  async function run(): Promise<void> {
    if (lock.current) {
      return;
    }
    lock.current = true;
    setIsRunning(true);
    try {
      await operation();
    } catch (error) {
      showToast(getErrorMessage(error));
    } finally {
      lock.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
