import * as v from 'valibot';
import { createMessage } from '../validation/messages';
import { createTextSchema, DateSchema, UuidSchema } from '../validation/primitives';
import { EVENT_TYPES } from './qhsse-event';
import { REPORT_STATUSES, ReportSchema } from './report';
import { REPORT_TYPES } from './report-content';

export const SEARCH_PAGE_SIZE = 50;

/** How many daily HSE reports cover a work log, when it is not exactly one. */
export const COVERAGE_PROBLEMS = ['none', 'multiple'] as const;

const StatusSchema = v.picklist(REPORT_STATUSES, createMessage('chooseOne'));
const FlagSchema = v.literal('true', createMessage('chooseOne'));

/** The query string of a report search or export. A report must match every parameter that is given. */
export const ReportFilterSchema = v.partial(
  v.object({
    /** A report number, or words that the report must all contain. */
    text: createTextSchema(0, 200),
    type: v.picklist(REPORT_TYPES, createMessage('chooseOne')),
    /** Repeat the parameter to match any of several statuses. */
    status: v.union([StatusSchema, v.array(StatusSchema)], createMessage('chooseOne')),
    /** The corrected type, where there is one. */
    eventType: v.picklist(EVENT_TYPES, createMessage('chooseOne')),
    /** Both dates are inclusive. */
    fromDate: DateSchema,
    toDate: DateSchema,
    locationId: UuidSchema,
    authorId: UuidSchema,
    // The rest match no voided or replaced report, so each lists what the statistics count.
    isHighPotential: FlagSchema,
    hasUnclassifiedInjury: FlagSchema,
    hasOverdueAction: FlagSchema,
    coverage: v.picklist(COVERAGE_PROBLEMS, createMessage('chooseOne')),
  }),
);
export type ReportFilter = v.InferOutput<typeof ReportFilterSchema>;

/** `items` is newest first. `nextCursor` is null on the last page. */
export const ReportPageSchema = v.object({ items: v.array(ReportSchema), nextCursor: v.nullable(v.string()) });
export type ReportPage = v.InferOutput<typeof ReportPageSchema>;

/** Returns the query string, without its `?`. */
export function formatReportFilter(filter: ReportFilter): string {
  return Object.entries(filter)
    .flatMap(([name, values]) => [values || []].flat().map((value) => `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
