interface FormTasks {
  trackTask: (task: Promise<void>) => Promise<void>;
  /** Waits for the running tasks, and returns false if one failed. Whoever started that one tells the user. */
  waitForTasks: () => Promise<boolean>;
}

/** Tracks work that will still change a form, such as a photo that is being stored. */
export function createFormTasks(): FormTasks {
  const runningTasks = new Set<Promise<void>>();

  async function trackTask(task: Promise<void>): Promise<void> {
    runningTasks.add(task);
    try {
      await task;
    } finally {
      runningTasks.delete(task);
    }
  }

  async function waitForTasks(): Promise<boolean> {
    // The user can start another task during the wait.
    while (runningTasks.size > 0) {
      const results = await Promise.allSettled([...runningTasks]);
      if (results.some(({ status }) => status === 'rejected')) return false;
    }
    return true;
  }

  return { trackTask, waitForTasks };
}
