import { hasPermission } from '@field-reporting/domain/permissions';
import type { Labels, References } from '@field-reporting/domain/reports/references';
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

async function resolvePoints(
  database: Database,
  member: Member,
  { pointIds, inspectionId }: References,
): Promise<ResolvedReferences> {
  const projectPoints = await database
    .selectFrom('inspectionPoints')
    .innerJoin('inspections', 'inspections.id', 'inspectionPoints.inspectionId')
    .innerJoin('locations', 'locations.id', 'inspections.locationId')
    .select([
      'inspectionPoints.id',
      'label',
      'inspectionId',
      'title',
      'locationId',
      'locations.name as locationName',
      'assigneeIds',
      'formerAssigneeIds',
    ])
    .where('inspectionPoints.projectId', '=', member.projectId)
    .where('inspectionPoints.id', 'in', pointIds)
    .execute();
  const points = projectPoints.filter((point) => inspectionId === null || point.inspectionId === inspectionId);
  const [firstPoint] = points;
  if (!firstPoint) return { labels: {}, locationId: null };

  const wasAssigned = [...firstPoint.assigneeIds, ...firstPoint.formerAssigneeIds].includes(member.userId);
  if (inspectionId && !wasAssigned && !hasPermission(member.role, 'submitAnyInspection')) {
    throw new ApiError(FORBIDDEN, `Inspection ${inspectionId} is not assigned to user ${member.userId}`);
  }
  return {
    locationId: firstPoint.locationId,
    labels: {
      [firstPoint.inspectionId]: firstPoint.title,
      [firstPoint.locationId]: firstPoint.locationName,
      ...Object.fromEntries(points.map((point) => [point.id, point.label])),
    },
  };
}

async function resolveLocationAndMembers(
  database: Database,
  member: Member,
  { locationId, memberIds }: References,
): Promise<ResolvedReferences> {
  if (locationId === null) return { labels: {}, locationId };
  const rows = await database
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('projectId', '=', member.projectId)
    .where('id', '=', locationId)
    .unionAll(
      database
        .selectFrom('projectMemberships')
        .innerJoin('users', 'users.id', 'projectMemberships.userId')
        .select(['id', 'displayName as name'])
        .where('projectId', '=', member.projectId)
        .where('userId', '=', (eb) => eb.fn.any(eb.val(memberIds))),
    )
    .execute();
  return { locationId, labels: Object.fromEntries(rows.map((row) => [row.id, row.name])) };
}

/** Checks that every id belongs to the member's project, archived or not, and looks up its name. */
export async function resolveReferences(
  database: Database,
  member: Member,
  references: References,
): Promise<ResolvedReferences> {
  const { locationId, inspectionId, pointIds, memberIds } = references;
  const resolved =
    pointIds.length > 0
      ? await resolvePoints(database, member, references)
      : await resolveLocationAndMembers(database, member, references);

  const unknownId = [locationId, inspectionId, ...pointIds, ...memberIds].find(
    (id) => id !== null && !(id in resolved.labels),
  );
  if (unknownId)
    throw new ApiError(UNKNOWN_REFERENCE, `content names ${unknownId}, which is not in project ${member.projectId}`);
  return resolved;
}
