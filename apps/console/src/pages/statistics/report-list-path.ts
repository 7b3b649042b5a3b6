import { REPORT_STATUSES, WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import { formatReportFilter, type ReportFilter } from '@field-reporting/domain/reports/report-filter';

export const COUNTED_STATUSES = REPORT_STATUSES.filter((status) => !WITHDRAWN_STATUSES.includes(status));

export function buildReportListPath(projectId: string, filter: ReportFilter): string {
  return `/projects/${projectId}/reports?${formatReportFilter(filter)}`;
}
