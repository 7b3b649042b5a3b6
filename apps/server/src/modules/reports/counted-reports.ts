import { WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { type RawBuilder, sql } from 'kysely';

export const IS_NOT_WITHDRAWN = sql<boolean>`reports.status <> all(${WITHDRAWN_STATUSES})`;

/** Whether a row of `reports` counts in the project's statistics of `type`. */
export function isCounted(type: ReportType, projectId: string): RawBuilder<boolean> {
  return sql`reports.project_id = ${projectId} and reports.type = ${type} and ${IS_NOT_WITHDRAWN}`;
}

/** Both dates are inclusive. */
export function isInDateRange(range: { fromDate?: string; toDate?: string }): RawBuilder<boolean> {
  return sql`reports.date between ${range.fromDate ?? '-infinity'} and ${range.toDate ?? 'infinity'}`;
}
