/** Tracks the queue and sync runs that have not ended. */
export interface RunTracker {
  /** `run` must not reject. */
  trackRun: (run: Promise<void>) => Promise<void>;
  /** Also waits for the runs that start meanwhile. */
  waitUntilIdle: () => Promise<void>;
}

export function createRunTracker(): RunTracker {
  const activeRuns = new Set<Promise<void>>();
  return {
    async trackRun(run) {
      activeRuns.add(run);
      await run;
      activeRuns.delete(run);
    },
    async waitUntilIdle() {
      while (activeRuns.size > 0) await Promise.all(activeRuns);
    },
  };
}
