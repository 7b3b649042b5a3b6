import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../modules/dependencies';
import { JOBS } from './job-list';

const RESTART_DELAY_MS = 5000;
const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function buildRunnerOptions(
  dependencies: Dependencies,
  databaseUrl: string,
  log: FastifyBaseLogger,
): RunnerOptions {
  return {
    connectionString: databaseUrl,
    concurrency: 2,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: new Logger((scope) => (level, message) => log[LOG_METHOD_BY_LEVEL[level]](scope, message)),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)])),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

/**
 * Runs jobs until `stopSignal` aborts, then waits for the running ones. graphile-worker stops
 * permanently when it loses its connection while it records a job's result, so it is started again.
 */
export async function runJobs(options: RunnerOptions, log: FastifyBaseLogger, stopSignal: AbortSignal): Promise<void> {
  const stopRequest = once(stopSignal, 'abort').then(() => 'stop');
  while (!stopSignal.aborted) {
    try {
      const runner = await run({ ...options });
      if ((await Promise.race([stopRequest, runner.promise])) === 'stop') await runner.stop();
    } catch (error) {
      log.error(error, 'The job runner failed');
    }
    await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
  }
}
