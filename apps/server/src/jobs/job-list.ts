import { removeAbandonedUploadsJob } from '../modules/attachments/remove-abandoned-uploads';
import type { Job } from './job';

export const JOBS: Job[] = [removeAbandonedUploadsJob];
