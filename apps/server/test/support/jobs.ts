import { runOnce } from 'graphile-worker';
import { buildRunnerOptions } from '../../src/jobs/runner';
import { app, databaseUrl, dependencies } from './test-server';

/** Runs queued jobs until none is due. */
export function runPendingJobs() {
  return runOnce({ ...buildRunnerOptions(dependencies, databaseUrl, app.log), concurrency: 1 });
}
