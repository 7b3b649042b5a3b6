import type { ReportStatus } from './report';

/** Someone still has to act on a report with one of these statuses, so phones hold it whatever its age. */
export const OPEN_STATUSES: ReportStatus[] = ['open', 'in_progress', 'returned'];
