export function buildReportListPath(projectId: string): string {
  return `/projects/${projectId}/reports`;
}

export function buildReportPath(projectId: string, reportId: string): string {
  return `${buildReportListPath(projectId)}/${reportId}`;
}
