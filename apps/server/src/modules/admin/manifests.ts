import type { CopyRequest, DateRange } from '@field-reporting/domain/admin/records';
import { type ManifestInput, moveVoyage } from '@field-reporting/domain/admin/schedule';
import type { Manifest } from '@field-reporting/domain/plans';
import { addDays, buildTimestamp } from '@field-reporting/domain/time';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { buildFormerIds } from './former-ids';
import { getProjectTimezone } from './projects';
import { filterActiveMembers, requireMembers, requireRows } from './references';
import type { ProjectWrite } from './transactions';

/** Lists the voyages that are under way on any day of `range`. */
export async function listManifests(database: Database, projectId: string, range: DateRange): Promise<Manifest[]> {
  const timezone = await getProjectTimezone(database, projectId);
  return database
    .selectFrom('manifests')
    .select(['id', 'projectId', 'vesselName', 'departAt', 'returnAt', 'personIds'])
    .where('projectId', '=', projectId)
    .where('isArchived', '=', false)
    .where('returnAt', '>=', buildTimestamp(range.from, '00:00', timezone))
    .where('departAt', '<', buildTimestamp(addDays(range.to, 1), '00:00', timezone))
    .orderBy('departAt')
    .orderBy('vesselName')
    .execute();
}

export async function createManifest(write: ProjectWrite, input: ManifestInput): Promise<string> {
  const { transaction, projectId, changeSequence } = write;
  await requireMembers(write, input.personIds);
  const { id } = await transaction
    .insertInto('manifests')
    .values({ ...input, projectId, changeSequence })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateManifest(write: ProjectWrite, manifestId: string, input: ManifestInput): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
  const previous = await transaction
    .selectFrom('manifests')
    .select('personIds')
    .where('projectId', '=', projectId)
    .where('id', '=', manifestId)
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `Manifest ${manifestId} is not in project ${projectId}`));
  await requireMembers(write, input.personIds, previous.personIds);
  await transaction
    .updateTable('manifests')
    .set({ ...input, formerPersonIds: buildFormerIds('manifests', input.personIds), changeSequence })
    .where('id', '=', manifestId)
    .execute();
}

/** The copies leave out people who are no longer in the project. */
export async function copyManifests(write: ProjectWrite, { ids, date }: CopyRequest): Promise<string[]> {
  const manifests = await write.transaction
    .selectFrom('manifests')
    .select(['id', 'vesselName', 'departAt', 'returnAt', 'personIds'])
    .where('projectId', '=', write.projectId)
    .where('id', 'in', ids)
    .execute();
  requireRows(manifests, ids, NOT_FOUND);

  const timezone = await getProjectTimezone(write.transaction, write.projectId);
  const copyIds: string[] = [];
  for (const manifest of manifests) {
    const personIds = await filterActiveMembers(write, manifest.personIds);
    const voyage = moveVoyage(manifest, date, timezone);
    copyIds.push(await createManifest(write, { vesselName: manifest.vesselName, personIds, ...voyage }));
  }
  return copyIds;
}
