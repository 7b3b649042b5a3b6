import type { Attachment } from '@field-reporting/domain/attachments';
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

const EXACT_FILTER_FIELDS = ['id', 'type', 'locationId'] as const;

const REPORT_STATE_BY_QUEUE_STATE: Record<QueueState, ReportState> = {
  pending: 'queued',
  uploading: 'queued',
  failed: 'failed',
  sent: 'sent',
};

const IS_SUPERSEDED_BY_SYNC = sql<boolean>`(queue_items.state is 'sent' and exists (
  select 1 from reports
  where reports.project_id = local_reports.project_id and reports.id = local_reports.id
    and cast(reports.revision as integer) >= local_reports.revision))`;

const HAS_LOCAL_VERSION = sql<boolean>`exists (
  select 1 from local_reports left join queue_items using (id)
  where local_reports.id = reports.id and not ${IS_SUPERSEDED_BY_SYNC})`;

/** Returns drafts, unsent reports, and sent ones that sync has not brought back yet. */
async function listLocalVersions(
  { database, user }: ReportStore,
  projectId: string,
  filter: ReportFilter,
  limit: number | undefined,
): Promise<StoredReport[]> {
  if (filter.authorId !== undefined && filter.authorId !== user.id) return [];
  let query = database
    .selectFrom('localReports')
    .leftJoin('queueItems', 'queueItems.id', 'localReports.id')
    .selectAll('localReports')
    .select('queueItems.state')
    .where('localReports.projectId', '=', projectId)
    .where((eb) => eb.not(IS_SUPERSEDED_BY_SYNC))
    .orderBy('date', 'desc')
    .orderBy('updatedAt', 'desc');
  for (const field of EXACT_FILTER_FIELDS) {
    if (filter[field] !== undefined) query = query.where(`localReports.${field}`, '=', filter[field]);
  }
  if (filter.fromDate) query = query.where('date', '>=', filter.fromDate);
  if (filter.toDate) query = query.where('date', '<=', filter.toDate);
  // Local rows store no search text, so a search reads them all.
  const searchWords = listSearchWords(filter.searchText ?? '');
  if (limit !== undefined && searchWords.length === 0) query = query.limit(limit);

  const reports = (await query.execute()).map(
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
  return reports.filter((report) => searchWords.every((word) => buildSearchText(report).includes(word)));
}

async function listSyncedVersions(
  database: Database,
  projectId: string,
  filter: ReportFilter,
  limit: number | undefined,
): Promise<StoredReport[]> {
  let query = database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where((eb) => eb.not(HAS_LOCAL_VERSION))
    .orderBy('date', 'desc')
    .orderBy('submittedAt', 'desc');
  for (const field of EXACT_FILTER_FIELDS) {
    if (filter[field] !== undefined) query = query.where(field, '=', filter[field]);
  }
  if (filter.authorId !== undefined) query = query.where('authorId', '=', filter.authorId);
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
  const localVersions = await listLocalVersions(store, projectId, filter, limit);
  const syncedVersions = await listSyncedVersions(store.database, projectId, filter, limit);
  // A sync between the two queries can put a report into both results.
  const reportById = new Map([...localVersions, ...syncedVersions].map((report) => [report.id, report]));
  return [...reportById.values()].sort(compareNewestFirst).slice(0, limit);
}

export async function findStoredReport(
  store: ReportStore,
  projectId: string,
  reportId: string,
): Promise<StoredReport | null> {
  const [report] = await listStoredReports(store, projectId, { id: reportId });
  return report ?? null;
}

export async function listSyncedAttachments(
  database: Database,
  projectId: string,
  reportId: string,
): Promise<Attachment[]> {
  const row = await database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', '=', reportId)
    .executeTakeFirst();
  return row ? parseJson(row.data).attachments : [];
}
