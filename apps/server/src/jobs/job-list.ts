import { sendAlertMailJob } from '../modules/alerts/alert-mail';
import { removeAbandonedUploadsJob } from '../modules/attachments/remove-abandoned-uploads';
import { queueDueActionMailsJob, sendActionMailJob } from '../modules/follow-up/action-mail';
import type { Job } from './job';
import { unlockStalledJobsJob } from './unlock-stalled-jobs';

export const JOBS: Job[] = [
  removeAbandonedUploadsJob,
  sendAlertMailJob,
  sendActionMailJob,
  queueDueActionMailsJob,
  unlockStalledJobsJob,
];
