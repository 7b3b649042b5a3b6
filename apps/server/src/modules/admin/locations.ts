import type { AdminLocation, LocationInput } from '@field-reporting/domain/admin/projects';
import { sql } from 'kysely';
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

/** Makes phones fetch every synced row that embeds the name of one of the locations. */
export async function advanceRowsNamingLocations(
  { transaction, projectId, changeSequence }: ProjectWrite,
  locationIds: string[],
): Promise<void> {
  for (const table of ['inspections', 'plannedActivities'] as const) {
    await transaction
      .updateTable(table)
      .set({ changeSequence })
      .where('projectId', '=', projectId)
      .where('locationId', '=', sql<string>`any(${locationIds})`)
      .execute();
  }
}

export async function updateLocation(write: ProjectWrite, locationId: string, input: LocationInput): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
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
  if (input.name !== previous.name) await advanceRowsNamingLocations(write, [locationId]);
}
