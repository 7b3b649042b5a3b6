import { canReadInjuries } from '@field-reporting/domain/follow-up/rules';
import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { type RawBuilder, sql } from 'kysely';
import { getCurrentDate } from '../../current-date';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import type { Member } from '../auth/caller';
import { EVENT_TYPE } from '../follow-up/follow-up-columns';
import { IS_NOT_WITHDRAWN, isInDateRange } from '../reports/counted-reports';
import { buildTextConditions } from './text-condition';
import { selectWorkLogCoverage } from './work-log-coverage';

/** For a query that joins `reports` and `qhsse_events`. */
export const HAS_UNCLASSIFIED_INJURY = sql<boolean>`(qhsse_events.injury and reports.injuries is null)`;

const CONDITION_BY_COVERAGE = { none: sql`daily_report_count = 0`, multiple: sql`daily_report_count > 1` };

/** The domain's `isActionOverdue`, for a row of `corrective_actions`. */
export function isOverdueOn(today: string): RawBuilder<boolean> {
  return sql`(corrective_actions.status = 'open' and corrective_actions.due_date < ${today})`;
}

export function hasOverdueAction(today: string): RawBuilder<boolean> {
  return sql`exists (select from corrective_actions where report_id = reports.id and ${isOverdueOn(today)})`;
}

function isEventWhere(condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`reports.type = 'qhsse_event' and exists (
    select from qhsse_events where report_id = reports.id and project_id = reports.project_id and ${condition})`;
}

/** Returns the condition under which a row of `reports`, joined with its current revision, matches `filter`. */
export async function buildFilterCondition(
  database: Database,
  { projectId, role, timezone }: Member,
  filter: ReportFilter,
): Promise<RawBuilder<boolean>> {
  if (filter.hasUnclassifiedInjury && !canReadInjuries(role)) {
    throw new ApiError(FORBIDDEN, `Role ${role} cannot filter by hasUnclassifiedInjury`);
  }

  const conditions = [sql`true`];
  if (filter.text) conditions.push(...(await buildTextConditions(database, projectId, filter.text)));
  if (filter.type) conditions.push(sql`reports.type = ${filter.type}`);
  if (filter.status) conditions.push(sql`reports.status = any(${[filter.status].flat()})`);
  if (filter.eventType) conditions.push(isEventWhere(sql`${EVENT_TYPE} = ${filter.eventType}`));
  if (filter.fromDate) conditions.push(sql`reports.date >= ${filter.fromDate}`);
  if (filter.toDate) conditions.push(sql`reports.date <= ${filter.toDate}`);
  if (filter.locationId) conditions.push(sql`reports.location_id = ${filter.locationId}`);
  if (filter.authorId) conditions.push(sql`reports.author_id = ${filter.authorId}`);
  if (filter.isHighPotential) conditions.push(IS_NOT_WITHDRAWN, sql`reports.is_high_potential`);
  if (filter.hasUnclassifiedInjury) conditions.push(IS_NOT_WITHDRAWN, isEventWhere(HAS_UNCLASSIFIED_INJURY));
  if (filter.hasOverdueAction) conditions.push(hasOverdueAction(getCurrentDate(timezone)));
  if (filter.coverage) {
    const coverage = selectWorkLogCoverage(projectId, isInDateRange(filter));
    conditions.push(
      sql`reports.id in (select id from ${coverage} as coverage where ${CONDITION_BY_COVERAGE[filter.coverage]})`,
    );
  }
  return sql`(${sql.join(conditions, sql` and `)})`;
}
