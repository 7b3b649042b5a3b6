import { findStoredReport, type StoredReport } from '../../database/stored-reports';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';

/** Returns the report that the one with `reportId` corrects, if there is one on this phone. */
export function useOriginalReport(reportId: string): StoredReport | null | undefined {
  const session = useSession();
  return useProjectQuery(['original-report', reportId], async (_database, projectId) => {
    const report = await findStoredReport(session, projectId, reportId);
    return report?.replacesReportId ? findStoredReport(session, projectId, report.replacesReportId) : null;
  });
}
