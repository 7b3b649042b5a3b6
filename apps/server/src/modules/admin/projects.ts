import type { AdminProject, ProjectInput, RecordCounts } from '@field-reporting/domain/admin/projects';
import { type RawBuilder, sql } from 'kysely';
import { getCurrentDate } from '../../current-date';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { updateReportDates } from '../reports/update-report-dates';
import type { OrganisationWrite, ProjectWrite } from './transactions';
import { clearWeatherCache } from './weather-records';

const PROJECT_COLUMNS = [
  'id',
  'name',
  'siteLat',
  'siteLon',
  'timezone',
  'emergencyContactName',
  'emergencyContactPhone',
] as const;

const MEMBER_COUNT = sql<number>`(
  select count(*) from project_memberships join users on users.id = user_id
  where project_id = projects.id and project_memberships.is_active and users.is_active)`;

export function listProjects(database: Database, orgId: string): Promise<AdminProject[]> {
  return database.selectFrom('projects').select(PROJECT_COLUMNS).where('orgId', '=', orgId).execute();
}

/** Another organisation's project gets the same refusal as one that does not exist. */
export function requireProject(database: Database, orgId: string, projectId: string): Promise<AdminProject> {
  return database
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('id', '=', projectId)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `Project ${projectId} is not in organisation ${orgId}`));
}

/** For use with luxon, not in SQL: PostgreSQL may lack older names that browsers offer, such as Asia/Calcutta. */
export async function getProjectTimezone(database: Database, projectId: string): Promise<string> {
  const { timezone } = await database
    .selectFrom('projects')
    .select('timezone')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  return timezone;
}

function countUnarchivedRows(table: string): RawBuilder<number> {
  return sql`(select count(*) from ${sql.table(table)} where project_id = projects.id and not is_archived)`;
}

export async function countRecords(database: Database, projectId: string): Promise<RecordCounts> {
  const today = getCurrentDate(await getProjectTimezone(database, projectId));
  return database
    .selectFrom('projects')
    .select([
      countUnarchivedRows('locations').as('locations'),
      MEMBER_COUNT.as('members'),
      countUnarchivedRows('checklists').as('checklists'),
      countUnarchivedRows('inspections').as('inspections'),
      countUnarchivedRows('manifests').as('manifests'),
      countUnarchivedRows('planned_activities').as('activities'),
      sql<number>`(select count(*) from weather_records where project_id = projects.id and date >= ${today})`.as(
        'weather',
      ),
    ])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
}

export async function createProject({ transaction, orgId }: OrganisationWrite, input: ProjectInput): Promise<string> {
  const { id } = await transaction
    .insertInto('projects')
    .values({ ...input, orgId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.insertInto('projectCounters').values({ projectId: id }).execute();
  return id;
}

export async function updateProject(write: ProjectWrite, input: ProjectInput): Promise<void> {
  const { transaction, projectId } = write;
  const previousTimezone = await getProjectTimezone(transaction, projectId);
  await transaction.updateTable('projects').set(input).where('id', '=', projectId).execute();
  if (input.timezone !== previousTimezone) await updateReportDates(write, input.timezone);
  // The cached forecast depends on the site's position and time zone.
  await clearWeatherCache(write);
}
