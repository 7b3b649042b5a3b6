import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listStoredReports, type ReportFilter, type StoredReport } from '../../database/stored-reports';
import { useProject, useSession } from '../../state/contexts';
import { LOCAL_QUERY_KEY } from '../../state/local-query-key';

const PAGE_SIZE = 30;

interface ReportPages {
  /** Undefined until the first read ends. During later reads, the previous result stays. */
  reports: StoredReport[] | undefined;
  loadNextPage: () => void;
}

export function useReportPages(filter: ReportFilter): ReportPages {
  const session = useSession();
  const project = useProject();
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  // Another filter starts again from its first page.
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;

  const { data: reports } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, project.id, 'report-list', filter, limit],
    queryFn: () => listStoredReports(session, project.id, filter, limit),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    throwOnError: true,
  });

  function loadNextPage(): void {
    if (reports?.length === limit) setPaging({ filterKey, limit: limit + PAGE_SIZE });
  }

  return { reports, loadNextPage };
}
