import { useRef, useState } from 'react';
import { useActionRunner } from './use-action-runner';

interface ExclusiveAction {
  isRunning: boolean;
  runAction: (runTask: () => Promise<unknown>) => void;
}

/** Like `useActionRunner`, but ignores a call while the previous one runs, such as the second of a double tap. */
export function useExclusiveAction(): ExclusiveAction {
  const runAction = useActionRunner();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runExclusively(runTask: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await runTask();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction: (runTask) => runAction(() => runExclusively(runTask)) };
}
