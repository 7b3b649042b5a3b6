import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { Alert } from '@field-reporting/domain/follow-up/alert';
import { hasPermission, type Role } from '@field-reporting/domain/permissions';
import type { Location, ProjectMember } from '@field-reporting/domain/projects';
import type { Report, ReportDetail } from '@field-reporting/domain/reports/report';
import { formatReportFilter, type ReportFilter, type ReportPage } from '@field-reporting/domain/reports/report-filter';
import type { SyncListName, SyncPage } from '@field-reporting/domain/sync';
import { sortByName } from '@field-reporting/domain/text';
import type { ComboboxItem } from '@mantine/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchItems, sendRequest } from '../api/client';
import { RequestError } from '../api/http';
import { useProject } from '../api/viewer';
import { useActor } from './use-actor';

const ALERT_POLL_INTERVAL_MS = 15_000;

/** What a member may know of a report that has not arrived, or that they cannot read. */
export interface UnreadableReport {
  report: null;
  alert: Alert | null;
  /** The member's own actions, on any report of the project. */
  ownActions: CorrectiveAction[];
}

type ReportLookup = { report: ReportDetail } | UnreadableReport;

async function fetchSyncList<Item>(projectId: string, listName: SyncListName, cursor?: string): Promise<Item[]> {
  const query = new URLSearchParams(cursor && { since: cursor });
  const page = await sendRequest<SyncPage>('GET', `/projects/${projectId}/${listName}?${query}`);
  const laterItems = page.hasMore ? await fetchSyncList<Item>(projectId, listName, page.cursor) : [];
  return [...(page.items as Item[]), ...laterItems];
}

async function fetchIfFound<Result>(path: string): Promise<Result | null> {
  try {
    return await sendRequest<Result>('GET', path);
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return null;
    throw error;
  }
}

async function lookUpReport(projectId: string, reportId: string, role: Role): Promise<ReportLookup> {
  const report = await fetchIfFound<ReportDetail>(`/projects/${projectId}/reports/${reportId}`);
  if (report) return { report };

  const [alert, ownActions] = await Promise.all([
    hasPermission(role, 'readEventSummaries') ? fetchIfFound<Alert>(`/projects/${projectId}/alerts/${reportId}`) : null,
    fetchSyncList<CorrectiveAction>(projectId, 'actions'),
  ]);
  return { report: null, alert, ownActions };
}

/** Polls while there is only an alert, so that the report appears when it arrives. */
export function useReportLookup(reportId: string): UseQueryResult<ReportLookup> {
  const project = useProject();
  const { role } = useActor();
  return useQuery({
    queryKey: ['report', project.id, reportId, role],
    queryFn: () => lookUpReport(project.id, reportId, role),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) => (data?.report === null && data.alert ? ALERT_POLL_INTERVAL_MS : false),
  });
}

export function usePendingAlerts(): UseQueryResult<Alert[]> {
  const path = `/projects/${useProject().id}/alerts`;
  return useQuery({
    queryKey: [path],
    queryFn: async ({ client, queryKey }) => {
      const previousAlerts = client.getQueryData<Alert[]>(queryKey) ?? [];
      const alerts = await fetchItems<Alert>(path);
      // An alert leaves this list when its report arrives, which the report list must then show.
      const pendingIds = alerts.map((alert) => alert.reportId);
      if (previousAlerts.some((alert) => !pendingIds.includes(alert.reportId))) {
        await client.invalidateQueries({ queryKey: ['report-search'] });
      }
      return alerts;
    },
    enabled: hasPermission(useActor().role, 'readEventSummaries'),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
}

export function useReportSearch(filter: ReportFilter): UseInfiniteQueryResult<Report[]> {
  const path = `/projects/${useProject().id}/report-search?${formatReportFilter(filter)}`;
  return useInfiniteQuery({
    queryKey: ['report-search', path],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest<ReportPage>('GET', cursor ? `${path}&cursor=${encodeURIComponent(cursor)}` : path),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

function useOptions<Item extends { id: string }>(
  listName: SyncListName,
  getName: (item: Item) => string,
): UseQueryResult<ComboboxItem[]> {
  const project = useProject();
  return useQuery({
    queryKey: ['sync-list', project.id, listName],
    queryFn: () => fetchSyncList<Item>(project.id, listName),
    select: (items) => sortByName(items, getName).map((item) => ({ value: item.id, label: getName(item) })),
  });
}

export function useMemberOptions(): UseQueryResult<ComboboxItem[]> {
  return useOptions<ProjectMember>('members', (member) => member.displayName);
}

export function useLocationOptions(): UseQueryResult<ComboboxItem[]> {
  return useOptions<Location>('locations', (location) => location.name);
}
