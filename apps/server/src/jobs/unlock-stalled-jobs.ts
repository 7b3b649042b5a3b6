import { sql } from 'kysely';
import { sendAlertMailJob } from '../modules/alerts/alert-mail';
import { sendActionMailJob } from '../modules/follow-up/action-mail';
import type { Job } from './job';

/** The other jobs may run for long, and their schedule repeats them anyway. */
const MAIL_JOB_NAMES = [sendAlertMailJob.name, sendActionMailJob.name];
/** Longer than the database and SMTP timeouts let a mail job run. */
const STALLED_AFTER_MINUTES = 3;

/** Releases the mail of a worker that was killed or lost its connection, which graphile-worker leaves locked for 4 hours. */
export const unlockStalledJobsJob: Job = {
  name: 'unlock_stalled_jobs',
  schedule: '* * * * *',
  async run({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where task_identifier = any(${MAIL_JOB_NAMES})
          and locked_at < now() - make_interval(mins => ${STALLED_AFTER_MINUTES})))`.execute(database);
  },
};
