import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { sql } from 'kysely';
import { NEXT_CHANGE_SEQUENCE } from '../../database/change-sequence';
import type { Database } from '../../database/database';

const PREFIX_BY_TYPE: Record<ReportType, string> = {
  qhsse_event: 'EVT',
  daily_hse: 'HSE',
  ncr: 'NCR',
  inspection: 'INS',
  work_log: 'LOG',
};

/**
 * Returns the project's next number for `type`, such as `NCR-0007`. The same statement does the work
 * of `advanceChangeSequence`, which saves a round trip while the counter is locked.
 */
export async function issueReportNumber(
  transaction: Database,
  projectId: string,
  type: ReportType,
): Promise<{ reportNumber: string; changeSequence: number }> {
  const { reportCounts, changeSequence } = await transaction
    .updateTable('projectCounters')
    .set({
      changeSequence: NEXT_CHANGE_SEQUENCE,
      reportCounts: sql`report_counts || jsonb_build_object(${type}::text, coalesce((report_counts ->> ${type})::integer, 0) + 1)`,
    })
    .where('projectId', '=', projectId)
    .returning(['reportCounts', 'changeSequence'])
    .executeTakeFirstOrThrow();
  return { reportNumber: `${PREFIX_BY_TYPE[type]}-${String(reportCounts[type]).padStart(4, '0')}`, changeSequence };
}
