import type { Alert } from '@field-reporting/domain/follow-up/alert';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';

const PENDING_ALERT_DAYS = 30;

const HAS_REPORT = sql<boolean>`exists (
  select from reports where reports.id = alerts.report_id and reports.project_id = alerts.project_id)`;

function selectAlerts(database: Database, projectId: string): SelectQueryBuilder<Tables, 'alerts' | 'users', Alert> {
  return database
    .selectFrom('alerts')
    .innerJoin('users', 'users.id', 'alerts.authorId')
    .select((eb) => [
      'reportId',
      'type',
      'occurredAt',
      eb.selectFrom('locations').select('name').whereRef('locations.id', '=', 'locationId').as('locationName'),
      'gps',
      'receivedAt',
      'displayName as authorName',
      HAS_REPORT.as('hasReport'),
    ])
    .where('projectId', '=', projectId);
}

export function findAlert(database: Database, projectId: string, reportId: string): Promise<Alert | undefined> {
  return selectAlerts(database, projectId).where('reportId', '=', reportId).executeTakeFirst();
}

/** Lists the recent alerts whose report has not arrived, newest first. */
export function listPendingAlerts(database: Database, projectId: string): Promise<Alert[]> {
  return selectAlerts(database, projectId)
    .where((eb) => eb.not(HAS_REPORT))
    .where('receivedAt', '>', sql<string>`now() - make_interval(days => ${PENDING_ALERT_DAYS})`)
    .orderBy('receivedAt', 'desc')
    .execute();
}
