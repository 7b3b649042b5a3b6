import { REPORT_TYPES, type ReportType } from '@field-reporting/domain/reports/report-content';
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

export function formatReportNumber(type: ReportType, count: number | undefined): string {
  return `${PREFIX_BY_TYPE[type]}-${String(count).padStart(4, '0')}`;
}

/** Reads a report number as people type it: `ncr 7` gives `NCR-0007`. Returns null for any other text. */
export function parseReportNumber(text: string): string | null {
  const [, prefix, digits] = /^([A-Z]+)[ -]*0*([1-9]\d*)$/.exec(text.toUpperCase()) ?? [];
  const type = REPORT_TYPES.find((candidate) => PREFIX_BY_TYPE[candidate] === prefix);
  return type ? formatReportNumber(type, Number(digits)) : null;
}

/** Whether `word` is a report number's prefix, its digits, or both. */
export function isReportNumberPart(word: string): boolean {
  const prefix = word.toUpperCase().replace(/-?\d*$/, '');
  return prefix === '' || Object.values(PREFIX_BY_TYPE).includes(prefix);
}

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
  return { reportNumber: formatReportNumber(type, reportCounts[type]), changeSequence };
}
