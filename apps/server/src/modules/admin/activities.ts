import type { CopyRequest, DateRange } from '@field-reporting/domain/admin/records';
import type { ActivityInput } from '@field-reporting/domain/admin/schedule';
import type { PlannedActivity } from '@field-reporting/domain/plans';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { buildFormerIds } from './former-ids';
import { filterActiveMembers, requireLocations, requireMembers, requireRows } from './references';
import type { ProjectWrite } from './transactions';

export function listActivities(database: Database, projectId: string, range: DateRange): Promise<PlannedActivity[]> {
  return database
    .selectFrom('plannedActivities as activities')
    .innerJoin('locations', 'locations.id', 'activities.locationId')
    .select(['activities.id', 'activities.projectId', 'title', 'date', 'startTime', 'endTime', 'userIds'])
    .select(['locationId', 'locations.name as locationName'])
    .where('activities.projectId', '=', projectId)
    .where('activities.isArchived', '=', false)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .orderBy('date')
    .orderBy('startTime')
    .orderBy('title')
    .execute();
}

export async function createActivity(write: ProjectWrite, input: ActivityInput): Promise<string> {
  const { transaction, projectId, changeSequence } = write;
  await requireLocations(write, [input.locationId]);
  await requireMembers(write, input.userIds);
  const { id } = await transaction
    .insertInto('plannedActivities')
    .values({ ...input, projectId, changeSequence })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateActivity(write: ProjectWrite, activityId: string, input: ActivityInput): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
  const previous = await transaction
    .selectFrom('plannedActivities')
    .select(['locationId', 'userIds'])
    .where('projectId', '=', projectId)
    .where('id', '=', activityId)
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `Activity ${activityId} is not in project ${projectId}`));
  if (input.locationId !== previous.locationId) await requireLocations(write, [input.locationId]);
  await requireMembers(write, input.userIds, previous.userIds);
  await transaction
    .updateTable('plannedActivities')
    .set({ ...input, formerUserIds: buildFormerIds('plannedActivities', input.userIds), changeSequence })
    .where('id', '=', activityId)
    .execute();
}

/** The copies leave out people who are no longer in the project. */
export async function copyActivities(write: ProjectWrite, { ids, date }: CopyRequest): Promise<string[]> {
  const activities = await write.transaction
    .selectFrom('plannedActivities')
    .select(['id', 'title', 'locationId', 'startTime', 'endTime', 'userIds'])
    .where('projectId', '=', write.projectId)
    .where('id', 'in', ids)
    .execute();
  requireRows(activities, ids, NOT_FOUND);

  const copyIds: string[] = [];
  for (const { id, ...activity } of activities) {
    const userIds = await filterActiveMembers(write, activity.userIds);
    copyIds.push(await createActivity(write, { ...activity, date, userIds }));
  }
  return copyIds;
}
