/**
 * Returns a function that runs `runTask`, one run at a time. Calls during a run share one further run,
 * so each call resolves after a run that began after it. `runTask` must not reject.
 */
export function createSerialRunner(runTask: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(() => {
        isRunWaiting = false;
        return runTask();
      });
    }
    return lastRun;
  };
}
