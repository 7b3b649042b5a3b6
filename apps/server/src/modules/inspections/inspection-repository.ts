import type { Finding, Inspection, InspectionPoint } from '@field-reporting/domain/plans';
import { findWorstFinding } from '@field-reporting/domain/reports/inspection-report';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { IS_NOT_WITHDRAWN } from '../reports/counted-reports';

/** A row of `inspections` is open while one of its current points has no result. */
export const IS_INSPECTION_OPEN = sql<boolean>`exists (
  select from inspection_points as point
  where point.inspection_id = inspections.id and not point.is_archived and not exists (
    select from inspection_results join reports on reports.id = report_id
    where inspection_point_id = point.id and ${IS_NOT_WITHDRAWN}))`;

const FINDINGS = sql<Finding[]>`(
  select coalesce(json_agg(json_build_object(
    'reportId', report_id, 'authorId', author_id, 'authorName', display_name,
    'result', result, 'comment', comment, 'attachmentIds', attachment_ids) order by report_number), '[]')
  from inspection_results join reports on reports.id = report_id join users on users.id = author_id
  where inspection_point_id = inspection_points.id and ${IS_NOT_WITHDRAWN})`;

const NCR_COUNT = sql<number>`(
  select count(*) from ncrs join reports on reports.id = report_id
  where inspection_point_id = inspection_points.id and ${IS_NOT_WITHDRAWN})`;

async function loadPoints(database: Database, inspectionIds: string[]): Promise<InspectionPoint[]> {
  const points = await database
    .selectFrom('inspectionPoints')
    .select(['id', 'inspectionId', 'label', 'order', FINDINGS.as('findings'), NCR_COUNT.as('ncrCount')])
    .where('inspectionId', 'in', inspectionIds)
    .where('isArchived', '=', false)
    .orderBy('order')
    .orderBy('id')
    .execute();
  return points.map((point) => {
    const { result = 'pending', comment = '', attachmentIds = [] } = findWorstFinding(point.findings) ?? {};
    return { ...point, result, comment, attachmentIds };
  });
}

export async function loadInspections(database: Database, ids: string[]): Promise<Inspection[]> {
  const points = await loadPoints(database, ids);
  const inspections = await database
    .selectFrom('inspections')
    .innerJoin('locations', 'locations.id', 'inspections.locationId')
    .select([
      'inspections.id',
      'inspections.projectId',
      'locationId',
      'locations.name as locationName',
      'title',
      'date',
      'assigneeIds',
      IS_INSPECTION_OPEN.as('isOpen'),
    ])
    .where('inspections.id', 'in', ids)
    .execute();
  return inspections.map(({ isOpen, ...inspection }) => ({
    ...inspection,
    state: isOpen ? 'open' : 'completed',
    points: points.filter((point) => point.inspectionId === inspection.id),
  }));
}
