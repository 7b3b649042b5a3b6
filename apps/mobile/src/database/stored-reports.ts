import type { User } from '@field-reporting/domain/auth';
import type { DescribableReport } from '@field-reporting/domain/reports/describe-report';
import type { Report } from '@field-reporting/domain/reports/report';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { buildSearchText, listSearchWords } from '@field-reporting/domain/reports/search-text';
import { sql } from 'kysely';
import { parseJson } from './json-column';
import type { Database, QueueState } from './user-database';

export type ReportState = 'draft' | 'queued' | 'sent' | 'failed';

/** The newest version of a report that this phone has, whether it was written here or arrived by sync. */
export type StoredReport = DescribableReport & {
  id: string;
  state: ReportState;
  revision: number;
  date: string;
  /** When it was last saved or submitted. */
  updatedAt: string;
  reportNumber: string | null;
  authorId: string;
  authorName: string;
  attachmentIds: string[];
  replacesReportId: string | null;
  followUp?: Report['followUp'];
  /** The server's record. Null while the phone's own version is the newer one. */
  synced: Report | null;
};

/** A user's database, with the user who wrote its local reports. A session is one. */
export interface ReportStore {
  database: Database;
  user: Pick<User, 'id' | 'displayName'>;
}

export interface ReportFilter {
  id?: string;
  authorId?: string;
  type?: ReportType;
  fromDate?: string;
  toDate?: string;
  locationId?: string;
  searchText?: string;
}

const EXACT_FILTER_FIELDS = ['id', 'authorId', 'type', 'locationId'] as const;

const REPORT_STATE_BY_QUEUE_STATE: Record<QueueState, ReportState> = {
  pending: 'queued',
  uploading: 'queued',
  failed: 'failed',
  sent: 'sent',
};

const IS_SUPERSEDED_BY_SYNC = sql<boolean>`(queue_items.state is 'sent' and exists (
  select 1 from reports
  where reports.project_id = local_reports.project_id and reports.id = local_reports.id
    and reports.data ->> 'revision' >= local_reports.revision))`;

/** Returns drafts, unsent reports, and sent ones that sync has not brought back yet. They are few. */
async function listLocalVersions({ database, user }: ReportStore, projectId: string): Promise<StoredReport[]> {
  const rows = await database
    .selectFrom('localReports')
    .leftJoin('queueItems', 'queueItems.id', 'localReports.id')
    .selectAll('localReports')
    .select('queueItems.state')
    .where('localReports.projectId', '=', projectId)
    .where((eb) => eb.not(IS_SUPERSEDED_BY_SYNC))
    .execute();
  return rows.map(
    (row) =>
      ({
        ...row,
        state: row.state ? REPORT_STATE_BY_QUEUE_STATE[row.state] : 'draft',
        authorId: user.id,
        authorName: user.displayName,
        content: parseJson(row.content),
        labels: parseJson(row.labels),
        attachmentIds: parseJson(row.attachmentIds),
        synced: null,
      }) as StoredReport,
  );
}

function matchesFilter(report: StoredReport, filter: ReportFilter): boolean {
  const { fromDate = report.date, toDate = report.date, searchText = '' } = filter;
  return (
    EXACT_FILTER_FIELDS.every((field) => filter[field] === undefined || filter[field] === report[field]) &&
    report.date >= fromDate &&
    report.date <= toDate &&
    listSearchWords(searchText).every((word) => buildSearchText(report).includes(word))
  );
}

async function listSyncedVersions(
  database: Database,
  projectId: string,
  filter: ReportFilter,
  { excludedIds, limit }: { excludedIds: string[]; limit: number | undefined },
): Promise<StoredReport[]> {
  let query = database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', 'not in', excludedIds)
    .orderBy('date', 'desc')
    .orderBy('submittedAt', 'desc');
  for (const field of EXACT_FILTER_FIELDS) {
    if (filter[field] !== undefined) query = query.where(field, '=', filter[field]);
  }
  if (filter.fromDate) query = query.where('date', '>=', filter.fromDate);
  if (filter.toDate) query = query.where('date', '<=', filter.toDate);
  for (const word of listSearchWords(filter.searchText ?? ''))
    query = query.where(sql<boolean>`instr(search_text, ${word}) > 0`);
  if (limit !== undefined) query = query.limit(limit);

  const reports = (await query.execute()).map((row) => parseJson(row.data));
  return reports.map((report) => ({
    ...report,
    state: 'sent',
    updatedAt: report.submittedAt,
    attachmentIds: report.attachments.map(({ id }) => id),
    synced: report,
  }));
}

function compareNewestFirst(first: StoredReport, second: StoredReport): number {
  return Date.parse(second.date) - Date.parse(first.date) || Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

/** Returns the project's matching reports, newest first. */
export async function listStoredReports(
  store: ReportStore,
  projectId: string,
  filter: ReportFilter,
  limit?: number,
): Promise<StoredReport[]> {
  const localVersions = await listLocalVersions(store, projectId);
  const excludedIds = localVersions.map(({ id }) => id);
  const syncedVersions = await listSyncedVersions(store.database, projectId, filter, { excludedIds, limit });
  return [...localVersions.filter((report) => matchesFilter(report, filter)), ...syncedVersions]
    .sort(compareNewestFirst)
    .slice(0, limit);
}

export async function findStoredReport(
  store: ReportStore,
  projectId: string,
  reportId: string,
): Promise<StoredReport | null> {
  const [report] = await listStoredReports(store, projectId, { id: reportId });
  return report ?? null;
}
