import { useRef, useState } from 'react';

type RunAction = (action: () => Promise<void>) => Promise<void>;

/** Returns a runner that ignores calls while an action is in progress, and that progress flag. */
export function useSingleFlight(): [runAction: RunAction, isRunning: boolean] {
  // The second tap of a double tap can arrive before React re-renders, so the guard is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
