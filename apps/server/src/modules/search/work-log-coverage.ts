import { type RawBuilder, sql } from 'kysely';
import { isCounted } from '../reports/counted-reports';

/**
 * Selects the `id`, `date` and `daily_report_count` of the work logs that meet `condition`. It applies
 * the rule of a report's `dailyReportIds` in one join, which is quicker than a lookup for each work log.
 */
export function selectWorkLogCoverage(projectId: string, condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    with versions as (
      select id, date, unnest(predecessor_ids || id) as version_id
      from reports where ${isCounted('work_log', projectId)} and ${condition}
    ), covered_versions as (
      select reports.id as daily_report_id, unnest(work_log_ids) as version_id
      from reports join daily_hse_reports on report_id = reports.id where ${isCounted('daily_hse', projectId)}
    )
    select id, date, count(distinct daily_report_id) as daily_report_count
    from versions left join covered_versions using (version_id) group by id, date
  )`;
}
