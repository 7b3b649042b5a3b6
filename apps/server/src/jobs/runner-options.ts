import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../modules/dependencies';
import { JOBS } from './job-list';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** The options for graphile-worker's `run`, which also migrates the job queue's own schema. */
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
