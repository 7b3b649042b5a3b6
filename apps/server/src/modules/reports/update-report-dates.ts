import { getProjectDate } from '@field-reporting/domain/time';
import { sql } from 'kysely';
import type { ProjectWrite } from '../admin/transactions';
import { joinCurrentRevisions } from './report-repository';

/** Moves reports to their dates in a project's new time zone. Work logs and daily reports keep their author's date. */
export async function updateReportDates(
  { transaction, projectId, changeSequence }: ProjectWrite,
  timezone: string,
): Promise<void> {
  const reports = await joinCurrentRevisions(transaction)
    .leftJoin('qhsseEvents', 'qhsseEvents.reportId', 'reports.id')
    .select(['id', 'occurredAt', 'submittedAt'])
    .where('reports.projectId', '=', projectId)
    .where('reports.type', 'not in', ['work_log', 'daily_hse'])
    .execute();
  const ids = reports.map(({ id }) => id);
  const dates = reports.map(({ occurredAt, submittedAt }) => getProjectDate(occurredAt ?? submittedAt, timezone));

  await sql`
    update reports set date = dated.date, change_sequence = ${changeSequence}
    from unnest(${ids}::uuid[], ${dates}::date[]) as dated (id, date)
    where reports.id = dated.id and reports.date <> dated.date`.execute(transaction);
}
