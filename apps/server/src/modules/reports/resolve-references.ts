import { hasPermission } from '@field-reporting/domain/permissions';
import { type Labels, listReferences } from '@field-reporting/domain/reports/references';
import type { TypedContent } from '@field-reporting/domain/reports/report-content';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import type { Member } from '../auth/caller';
import { UNKNOWN_REFERENCE } from './errors';

interface ResolvedReferences {
  labels: Labels;
  /** The report's own location, or that of its inspection. */
  locationId: string | null;
}

function createUnknownReferenceError(recordKind: string, id: string | undefined): ApiError {
  return new ApiError(UNKNOWN_REFERENCE, `The project has no ${recordKind} with id ${id}`);
}

function requireLabels(recordKind: string, ids: string[], rows: { id: string; name: string }[]): Labels {
  const labels = Object.fromEntries(rows.map((row) => [row.id, row.name]));
  const unknownId = ids.find((id) => !(id in labels));
  if (unknownId) throw createUnknownReferenceError(recordKind, unknownId);
  return labels;
}

export async function resolveLocation(
  database: Database,
  projectId: string,
  locationId: string | null,
): Promise<Labels> {
  if (locationId === null) return {};
  const locations = await database
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('projectId', '=', projectId)
    .where('id', '=', locationId)
    .execute();
  return requireLabels('location', [locationId], locations);
}

async function resolveMembers(database: Database, projectId: string, memberIds: string[]): Promise<Labels> {
  if (memberIds.length === 0) return {};
  const members = await database
    .selectFrom('projectMemberships')
    .innerJoin('users', 'users.id', 'projectMemberships.userId')
    .select(['id', 'displayName as name'])
    .where('projectId', '=', projectId)
    .where('userId', 'in', memberIds)
    .execute();
  return requireLabels('member', memberIds, members);
}

/** `inspectionId` is null for an NCR, whose point may be in any inspection. */
async function resolvePoints(
  database: Database,
  member: Member,
  pointIds: string[],
  inspectionId: string | null,
): Promise<ResolvedReferences> {
  const projectPoints = await database
    .selectFrom('inspectionPoints')
    .select(['id', 'label as name', 'inspectionId'])
    .where('projectId', '=', member.projectId)
    .where('id', 'in', pointIds)
    .execute();
  const points = projectPoints.filter((point) => inspectionId === null || point.inspectionId === inspectionId);
  const [firstPoint] = points;
  if (!firstPoint) throw createUnknownReferenceError('inspection point', pointIds[0]);
  const pointLabels = requireLabels('inspection point', pointIds, points);

  const inspection = await database
    .selectFrom('inspections')
    .innerJoin('locations', 'locations.id', 'inspections.locationId')
    .select(['inspections.id', 'title', 'locationId', 'name as locationName', 'assigneeIds', 'formerAssigneeIds'])
    .where('inspections.id', '=', firstPoint.inspectionId)
    .executeTakeFirstOrThrow();
  const wasAssigned = [...inspection.assigneeIds, ...inspection.formerAssigneeIds].includes(member.userId);
  if (inspectionId && !wasAssigned && !hasPermission(member.role, 'submitAnyInspection')) {
    throw new ApiError(FORBIDDEN, `Inspection ${inspectionId} is not assigned to user ${member.userId}`);
  }
  return {
    locationId: inspection.locationId,
    labels: { [inspection.id]: inspection.title, [inspection.locationId]: inspection.locationName, ...pointLabels },
  };
}

/** An id that no report has is accepted, because that work log may still be in a phone's queue. */
async function checkWorkLogIds(database: Database, projectId: string, workLogIds: string[]): Promise<void> {
  if (workLogIds.length === 0) return;
  const otherReport = await database
    .selectFrom('reports')
    .select('id')
    .where('id', 'in', workLogIds)
    .where((eb) => eb('projectId', '!=', projectId).or('type', '!=', 'work_log'))
    .executeTakeFirst();
  if (otherReport) throw createUnknownReferenceError('work log', otherReport.id);
}

/** Checks that every id names a record of its kind in the member's project, archived or not, and looks up its name. */
export async function resolveReferences(
  database: Database,
  member: Member,
  report: TypedContent,
): Promise<ResolvedReferences> {
  const { projectId } = member;
  if (report.type === 'daily_hse') await checkWorkLogIds(database, projectId, report.content.workLogIds ?? []);

  const { locationId, inspectionId, pointIds, memberIds } = listReferences(report);
  if (pointIds.length > 0) return resolvePoints(database, member, pointIds, inspectionId);
  const locationLabels = await resolveLocation(database, projectId, locationId);
  const memberLabels = await resolveMembers(database, projectId, memberIds);
  return { locationId, labels: { ...locationLabels, ...memberLabels } };
}
