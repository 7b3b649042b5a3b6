import { REPORT_TYPES, type ReportType } from '@field-reporting/domain/reports/report-content';
import { type RawBuilder, sql } from 'kysely';

const PREFIX_BY_TYPE: Record<ReportType, string> = {
  qhsse_event: 'EVT',
  daily_hse: 'HSE',
  ncr: 'NCR',
  inspection: 'INS',
  work_log: 'LOG',
};

export function formatReportNumber(type: ReportType, count: number): string {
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

function buildReportCount(type: ReportType): RawBuilder<number> {
  return sql`coalesce((report_counts ->> ${type})::integer, 0)`;
}

/** The value of `project_counters.report_counts` after one more report of `type`. */
export function buildNextReportCounts(type: ReportType): RawBuilder<unknown> {
  return sql`report_counts || jsonb_build_object(${type}::text, ${buildReportCount(type)} + 1)`;
}

/** The SQL equivalent of `formatReportNumber`, for the count in a row of `project_counters`. */
export function buildLastReportNumber(type: ReportType): RawBuilder<string> {
  return sql`${PREFIX_BY_TYPE[type]} || '-' || to_char(${buildReportCount(type)}, 'FM9999990000')`;
}
