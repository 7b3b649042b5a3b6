import * as v from 'valibot';
import { createDailyHseRules, DailyHseSchema } from './daily-hse';
import { InspectionReportSchema } from './inspection-report';
import { NcrSchema } from './ncr';
import { createQhsseEventRules, QhsseEventSchema } from './qhsse-event';
import type { ValidationContext } from './validation-context';
import { createWorkLogRules, WorkLogSchema } from './work-log';

export const REPORT_TYPES = ['qhsse_event', 'daily_hse', 'ncr', 'inspection', 'work_log'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** The shape of each type's content. `createContentRules` adds the rules that need a context. */
export const TypedContentSchema = v.variant('type', [
  v.object({ type: v.literal('qhsse_event'), content: QhsseEventSchema }),
  v.object({ type: v.literal('daily_hse'), content: DailyHseSchema }),
  v.object({ type: v.literal('ncr'), content: NcrSchema }),
  v.object({ type: v.literal('inspection'), content: InspectionReportSchema }),
  v.object({ type: v.literal('work_log'), content: WorkLogSchema }),
]);

/** A report's type with its content, so that a check of `type` narrows `content`. */
export type TypedContent = v.InferOutput<typeof TypedContentSchema>;
export type ReportContent = TypedContent['content'];

/** Returns the schema that both the form and the server apply to a submitted report's content. */
export function createContentRules(
  type: ReportType,
  context: ValidationContext,
): v.GenericSchema<unknown, ReportContent> {
  switch (type) {
    case 'qhsse_event':
      return createQhsseEventRules(context);
    case 'daily_hse':
      return createDailyHseRules(context);
    case 'ncr':
      return NcrSchema;
    case 'inspection':
      return InspectionReportSchema;
    case 'work_log':
      return createWorkLogRules(context);
  }
}
