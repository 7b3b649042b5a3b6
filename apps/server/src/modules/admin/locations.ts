import type { AdminLocation, LocationInput } from '@field-reporting/domain/admin/projects';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { handleDuplicate, NAME_TAKEN } from './errors';
import type { ProjectWrite } from './transactions';

/** Includes archived locations. */
export function listLocations(database: Database, projectId: string): Promise<AdminLocation[]> {
  return database
    .selectFrom('locations')
    .select(['id', 'projectId', 'name', 'kind', 'lat', 'lon', 'isArchived'])
    .where('projectId', '=', projectId)
    .execute();
}

export async function createLocation(
  { transaction, projectId, changeSequence }: ProjectWrite,
  input: LocationInput,
): Promise<string> {
  const { id } = await transaction
    .insertInto('locations')
    .values({ ...input, projectId, changeSequence })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(handleDuplicate(NAME_TAKEN, `name "${input.name}" belongs to another location`));
  return id;
}

export async function updateLocation(
  { transaction, projectId, changeSequence }: ProjectWrite,
  locationId: string,
  input: LocationInput,
): Promise<void> {
  const previous = await transaction
    .selectFrom('locations')
    .select('name')
    .where('projectId', '=', projectId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `Location ${locationId} is not in project ${projectId}`));
  await transaction
    .updateTable('locations')
    .set({ ...input, changeSequence })
    .where('id', '=', locationId)
    .execute()
    .catch(handleDuplicate(NAME_TAKEN, `name "${input.name}" belongs to another location`));
  if (input.name === previous.name) return;

  // These rows embed the location's name when they are synced.
  for (const table of ['inspections', 'plannedActivities'] as const) {
    await transaction
      .updateTable(table)
      .set({ changeSequence })
      .where('projectId', '=', projectId)
      .where('locationId', '=', locationId)
      .execute();
  }
}
