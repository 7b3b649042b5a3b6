import { UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import { INJURY_CLASSES } from '@field-reporting/domain/follow-up/injuries';
import { EVENT_TYPES } from '@field-reporting/domain/reports/qhsse-event';
import { OPEN_STATUSES } from '@field-reporting/domain/reports/report';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import type { Totals } from '@field-reporting/domain/statistics/statistics';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { EVENT_TYPE } from '../follow-up/follow-up-columns';
import { IS_NOT_WITHDRAWN, isCounted, isInDateRange } from '../reports/counted-reports';
import { HAS_UNCLASSIFIED_INJURY, hasOverdueAction, isOverdueOn } from '../search/filter-condition';
import { selectWorkLogCoverage } from '../search/work-log-coverage';

/** What one query contributes to one month. */
export type MonthlyRow = Partial<Totals> & { month: string };

export interface ProjectRange {
  projectId: string;
  fromDate: string;
  toDate: string;
}

/** `reports.date` is already in the project's time zone. */
const REPORT_MONTH = sql`to_char(reports.date, 'YYYY-MM') as month`;

export function isCountedInRange(type: ReportType, range: ProjectRange): RawBuilder<boolean> {
  return sql`${isCounted(type, range.projectId)} and ${isInDateRange(range)}`;
}

/** Selects a column for each of `values`, which counts the rows where `expression` has that value. */
function countEachValue(expression: RawBuilder<unknown>, values: readonly string[]): RawBuilder<unknown> {
  return sql.join(values.map((value) => sql`count(*) filter (where ${expression} = ${value}) as ${sql.id(value)}`));
}

function selectHours(range: ProjectRange): RawBuilder<MonthlyRow> {
  return sql`
    select ${REPORT_MONTH}, sum(hours_worked) as "hoursWorked"
    from reports join daily_hse_reports on report_id = reports.id
    where ${isCountedInRange('daily_hse', range)} group by month`;
}

function selectEvents(range: ProjectRange): RawBuilder<MonthlyRow> {
  return sql`
    select ${REPORT_MONTH}, count(*) as "eventCount", ${countEachValue(EVENT_TYPE, EVENT_TYPES)},
      count(*) filter (where is_high_potential) as "highPotentialCount",
      count(*) filter (where ${HAS_UNCLASSIFIED_INJURY}) as "unclassifiedInjuryCount"
    from reports join qhsse_events on report_id = reports.id
    where ${isCountedInRange('qhsse_event', range)} group by month`;
}

function selectInjuries(range: ProjectRange): RawBuilder<MonthlyRow> {
  return sql`
    select ${REPORT_MONTH}, ${countEachValue(sql`injury ->> 'injuryClass'`, INJURY_CLASSES)}
    from reports, jsonb_array_elements(injuries) as injury
    where ${isCountedInRange('qhsse_event', range)} and injuries is not null group by month`;
}

function selectCoverage(range: ProjectRange): RawBuilder<MonthlyRow> {
  return sql`
    select to_char(date, 'YYYY-MM') as month,
      count(*) filter (where daily_report_count = 0) as "uncoveredWorkLogCount",
      count(*) filter (where daily_report_count > 1) as "doubleCoveredWorkLogCount"
    from ${selectWorkLogCoverage(range.projectId, isInDateRange(range))} as coverage
    where daily_report_count <> 1 group by month`;
}

/** Applies the rule of `IS_INSPECTION_OPEN` to all inspections in one join, instead of one lookup for each point. */
function selectInspections({ projectId, fromDate, toDate }: ProjectRange): RawBuilder<MonthlyRow> {
  return sql`
    with planned as (
      select id, date from inspections
      where project_id = ${projectId} and not is_archived and date between ${fromDate} and ${toDate}
    ), unfinished as (
      select distinct planned.id from planned join inspection_points as point on point.inspection_id = planned.id
      where not point.is_archived and not exists (
        select from inspection_results join reports on reports.id = report_id
        where inspection_point_id = point.id and ${isCounted('inspection', projectId)})
    )
    select to_char(date, 'YYYY-MM') as month, count(*) as "plannedInspectionCount",
      count(*) filter (where unfinished.id is null) as "completedInspectionCount"
    from planned left join unfinished on unfinished.id = planned.id group by month`;
}

function selectNcrs(projectId: string, today: string): RawBuilder<MonthlyRow> {
  return sql`
    select ${REPORT_MONTH}, count(*) as "ncrCount",
      count(*) filter (where reports.status = any(${OPEN_STATUSES})) as "openNcrCount",
      count(*) filter (where ${hasOverdueAction(today)}) as "overdueNcrCount"
    from reports where ${isCounted('ncr', projectId)} group by month`;
}

function selectActions(projectId: string, today: string): RawBuilder<MonthlyRow> {
  return sql`
    select ${REPORT_MONTH}, count(*) as "actionCount",
      count(*) filter (where corrective_actions.status = any(${UNFINISHED_ACTION_STATUSES})) as "openActionCount",
      count(*) filter (where ${isOverdueOn(today)}) as "overdueActionCount"
    from corrective_actions join reports on reports.id = report_id
    where corrective_actions.project_id = ${projectId} and corrective_actions.status <> 'cancelled'
      and ${IS_NOT_WITHDRAWN}
    group by month`;
}

/** Hours and injuries start at `ratesFromDate`, for the rolling rates. NCRs and actions cover every date, for the backlog. */
export async function loadMonthlyRows(
  transaction: Database,
  range: ProjectRange,
  ratesFromDate: string,
  today: string,
): Promise<MonthlyRow[]> {
  const ratesRange = { ...range, fromDate: ratesFromDate };
  const queries = [
    selectHours(ratesRange),
    selectInjuries(ratesRange),
    selectEvents(range),
    selectCoverage(range),
    selectInspections(range),
    selectNcrs(range.projectId, today),
    selectActions(range.projectId, today),
  ];
  const monthlyRows: MonthlyRow[] = [];
  for (const query of queries) {
    // The camel case plugin would rename a column such as `near_miss`.
    const { rows } = await query.execute(transaction.withoutPlugins());
    monthlyRows.push(...rows);
  }
  return monthlyRows;
}
