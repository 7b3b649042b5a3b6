import { ApiError, type ErrorDefinition } from '../../http/api-error';
import { NOT_IN_PROJECT } from './errors';
import type { ProjectWrite } from './transactions';

/** Throws `definition` unless a query that was limited to the project returned a row for each of `ids`. */
export function requireRows(rows: { id: string }[], ids: string[], definition: ErrorDefinition): void {
  const foundIds = new Set(rows.map((row) => row.id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId) throw new ApiError(definition, `id ${missingId} is not a current record of this project`);
}

/** Returns those of `userIds` who are active members of the project, in the same order. */
export async function filterActiveMembers(
  { transaction, projectId }: ProjectWrite,
  userIds: string[],
): Promise<string[]> {
  const members = await transaction
    .selectFrom('projectMemberships')
    .innerJoin('users', 'users.id', 'projectMemberships.userId')
    .select('userId')
    .where('projectId', '=', projectId)
    .where('userId', '=', (eb) => eb.fn.any(eb.val(userIds)))
    .where('projectMemberships.isActive', '=', true)
    .where('users.isActive', '=', true)
    .execute();
  return userIds.filter((userId) => members.some((member) => member.userId === userId));
}

/** People in `previousIds` are already on the record, and may stay on it after they leave the project. */
export async function requireMembers(
  write: ProjectWrite,
  userIds: string[],
  previousIds: string[] = [],
): Promise<void> {
  const allowedIds = [...(await filterActiveMembers(write, userIds)), ...previousIds];
  const unknownId = userIds.find((userId) => !allowedIds.includes(userId));
  if (unknownId) {
    throw new ApiError(NOT_IN_PROJECT, `User ${unknownId} is not an active member of project ${write.projectId}`);
  }
}

export async function requireLocations({ transaction, projectId }: ProjectWrite, locationIds: string[]): Promise<void> {
  const locations = await transaction
    .selectFrom('locations')
    .select('id')
    .where('projectId', '=', projectId)
    .where('id', 'in', locationIds)
    .where('isArchived', '=', false)
    .execute();
  requireRows(locations, locationIds, NOT_IN_PROJECT);
}
