import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Dependencies } from '../modules/dependencies';

/** Background work. A job that throws is retried with exponential backoff, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs by itself. One of the server processes runs each occurrence. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Queues `job`. It runs only if `transaction` commits. */
export async function enqueueJob<Payload>(transaction: Database, job: Job<Payload>, payload: Payload): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(transaction);
}
