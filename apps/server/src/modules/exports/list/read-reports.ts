import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { FollowUp } from '@field-reporting/domain/follow-up/follow-up';
import type { Report } from '@field-reporting/domain/reports/report';
import type { TypedContent } from '@field-reporting/domain/reports/report-content';
import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { sql } from 'kysely';
import type { Database } from '../../../database/database';
import type { Member } from '../../auth/caller';
import { isReadableBy, joinCurrentRevisions } from '../../reports/report-repository';
import { buildFilterCondition } from '../../search/filter-condition';
import { followsPosition, type ListPosition, NEWEST_FIRST } from '../../search/list-position';
import { hasRowPerPoint } from './columns';

/** Small enough that formatting a batch delays other requests by only a few milliseconds. */
export const EXPORT_BATCH_SIZE = 250;
/** One inspection can have 500 points, and so give as many rows. */
const POINT_LIST_BATCH_SIZE = 20;

/** What a spreadsheet shows of a report. The history, which is most of the cost of a `Report`, is left out. */
export type ExportedReport = TypedContent &
  ListPosition &
  Pick<Report, 'reportNumber' | 'revision' | 'status' | 'authorName' | 'locationId' | 'labels'> &
  Omit<FollowUp, 'actions' | 'history'> & {
    submittedAtMs: number;
    receivedAtMs: number;
    attachmentCount: number;
    replacedReportNumber: string | null;
    actions: Pick<CorrectiveAction, 'status' | 'dueDate'>[] | null;
    workedMinutes: number | null;
    workLogNumbers: string | null;
  };

const REPLACED_REPORT_NUMBER = sql`case when reports.replaces_report_id is not null then (
  select report_number from reports as predecessor where predecessor.id = reports.replaces_report_id
) end`;

const ACTIONS = sql`case when reports.type in ('qhsse_event', 'ncr') then (
  select json_agg(json_build_object('status', status, 'dueDate', due_date))
  from corrective_actions where report_id = reports.id and status <> 'cancelled'
) end`;

const WORKED_MINUTES = sql`case when reports.type = 'work_log' then (
  select worked_minutes from work_logs where report_id = reports.id
) end`;

const WORK_LOG_NUMBERS = sql`case when reports.type = 'daily_hse' then (
  select string_agg(work_log.report_number, ', ' order by work_log.arrival_sequence)
  from daily_hse_reports join reports as work_log on work_log.id = any(work_log_ids)
  where report_id = reports.id and work_log.project_id = reports.project_id
) end`;

/** Yields the matching reports, newest first. Each batch is its own query, so no connection is held between batches. */
export async function* readReportBatches(
  database: Database,
  member: Member,
  filter: ReportFilter,
): AsyncGenerator<ExportedReport[]> {
  const batchSize = hasRowPerPoint(filter.type) ? POINT_LIST_BATCH_SIZE : EXPORT_BATCH_SIZE;
  const query = joinCurrentRevisions(database)
    .innerJoin('users', 'users.id', 'reports.authorId')
    .select(['type', 'reportNumber', 'reports.revision', 'status', 'date', 'arrivalSequence', 'locationId'])
    .select(['users.displayName as authorName', 'content', 'labels'])
    .select(['rootCause', 'correctedEventType', 'isHighPotential', 'injuries'])
    .select([
      sql`date_part('epoch', submitted_at) * 1000`.as('submittedAtMs'),
      sql`date_part('epoch', received_at) * 1000`.as('receivedAtMs'),
      sql`jsonb_array_length(attachments)`.as('attachmentCount'),
      REPLACED_REPORT_NUMBER.as('replacedReportNumber'),
      ACTIONS.as('actions'),
      WORKED_MINUTES.as('workedMinutes'),
      WORK_LOG_NUMBERS.as('workLogNumbers'),
    ])
    .where(isReadableBy(member))
    .where(await buildFilterCondition(database, member, filter))
    .orderBy(NEWEST_FIRST)
    .limit(batchSize)
    .$castTo<ExportedReport>();

  let batch: ExportedReport[] = [];
  do {
    batch = await query.where(followsPosition(batch.at(-1))).execute();
    if (batch.length > 0) yield batch;
  } while (batch.length === batchSize);
}

export async function hasMoreReportsThan(
  database: Database,
  member: Member,
  filter: ReportFilter,
  reportCount: number,
): Promise<boolean> {
  const nextReport = await joinCurrentRevisions(database)
    .select('reports.id')
    .where(isReadableBy(member))
    .where(await buildFilterCondition(database, member, filter))
    .offset(reportCount)
    .limit(1)
    .executeTakeFirst();
  return nextReport !== undefined;
}
