import { useState } from 'react';
import { listStoredReports, type ReportFilter, type StoredReport } from '../../database/stored-reports';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';

const PAGE_SIZE = 30;

interface ReportPages {
  /** Undefined until the first read ends. During later reads, the previous result stays. */
  reports: StoredReport[] | undefined;
  loadNextPage: () => void;
}

export function useReportPages(filter: ReportFilter): ReportPages {
  const session = useSession();
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  // Another filter starts again from its first page.
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;

  const reports = useProjectQuery(
    ['report-list', filter, limit],
    (_database, projectId) => listStoredReports(session, projectId, filter, limit),
    { keepsPreviousResult: true },
  );

  function loadNextPage(): void {
    if (reports?.length === limit) setPaging({ filterKey, limit: limit + PAGE_SIZE });
  }

  return { reports, loadNextPage };
}
