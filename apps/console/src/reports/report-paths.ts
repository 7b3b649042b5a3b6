import { formatReportFilter, type ReportFilter } from '@field-reporting/domain/reports/report-filter';

export function buildReportListPath(projectId: string, filter?: ReportFilter): string {
  const path = `/projects/${projectId}/reports`;
  return filter ? `${path}?${formatReportFilter(filter)}` : path;
}

export function buildReportPath(projectId: string, reportId: string): string {
  return `${buildReportListPath(projectId)}/${reportId}`;
}
