import type { InspectionReport } from '@field-reporting/domain/reports/inspection-report';
import { WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import { sql } from 'kysely';
import { parseJson } from '../json-column';
import type { Database, QueueState } from '../user-database';
import type { ReportListing } from './local-reports';

export interface LocalInspectionReport extends Pick<ReportListing, 'date' | 'title' | 'locationId' | 'labels'> {
  id: string;
  content: InspectionReport;
  replacesReportId: string | null;
  /** Null for a draft. */
  queueState: QueueState | null;
}

export interface LocalNcr {
  id: string;
  pointId: string | null;
  /** Null for a draft. */
  queueState: QueueState | null;
}

const SYNCED_STATUS = sql<string | null>`(
  select status from reports where project_id = local_reports.project_id and id = local_reports.id)`;

// Each finding in a synced inspection carries the id of its report.
const IS_MISSING_FROM_INSPECTION = sql<boolean>`exists (
  select 1 from inspections
  where project_id = local_reports.project_id and id = local_reports.content ->> 'inspectionId'
    and instr(data, local_reports.id) = 0)`;

/** Returns the inspection reports whose answers the synced inspections do not show yet, oldest first. */
export async function listUnsyncedInspectionReports(
  database: Database,
  projectId: string,
): Promise<LocalInspectionReport[]> {
  const rows = await database
    .selectFrom('localReports')
    .leftJoin('queueItems', 'queueItems.id', 'localReports.id')
    .select(['localReports.id', 'localReports.title', 'date', 'locationId', 'labels'])
    .select(['content', 'replacesReportId', 'state as queueState'])
    .where('localReports.projectId', '=', projectId)
    .where('localReports.type', '=', 'inspection')
    .where((eb) =>
      eb.or([
        eb('state', 'is not', 'sent'),
        eb.and([eb(sql`coalesce(${SYNCED_STATUS}, '')`, 'not in', WITHDRAWN_STATUSES), IS_MISSING_FROM_INSPECTION]),
      ]),
    )
    .orderBy('localReports.createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    labels: parseJson(row.labels),
    content: parseJson(row.content) as InspectionReport,
  }));
}

/** Returns the NCRs that no synced `ncrCount` includes yet. */
export function listUnsyncedNcrs(database: Database, projectId: string): Promise<LocalNcr[]> {
  return database
    .selectFrom('localReports')
    .leftJoin('queueItems', 'queueItems.id', 'localReports.id')
    .select([
      'localReports.id',
      'state as queueState',
      sql<string | null>`content ->> 'inspectionPointId'`.as('pointId'),
    ])
    .where('localReports.projectId', '=', projectId)
    .where('localReports.type', '=', 'ncr')
    .where(SYNCED_STATUS, 'is', null)
    .execute();
}
