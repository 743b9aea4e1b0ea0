import { useRef, useState } from 'react';
import { showAlert } from './overlays/dialog-store';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

const SAVE_FAILURE_ALERT = {
  title: 'Could not save',
  message: 'Nothing was changed. Check that your phone has free storage, then try again.',
};

/** Wraps `action` so that calls during a run are ignored and a rejection shows `failureAlert`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureAlert: { title: string; message: string } = SAVE_FAILURE_ALERT,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch {
      void showAlert(failureAlert);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runAction(args), isRunning };
}
