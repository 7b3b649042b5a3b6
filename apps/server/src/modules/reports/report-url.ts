/** Returns the address of a report's page in the console. */
export function buildReportUrl(publicUrl: string, projectId: string, reportId: string): string {
  return `${publicUrl}/console/projects/${projectId}/reports/${reportId}`;
}
