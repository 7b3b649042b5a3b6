import * as v from 'valibot';
import { AttachmentSchema } from '../attachments';
import { FollowUpSchema } from '../follow-up/follow-up';
import { type ReportType, TypedContentSchema } from './report-content';

/** What became of a report on the server. It is separate from the phone's delivery state. */
export const REPORT_STATUSES = [
  'received',
  'open',
  'in_progress',
  'closed',
  'approved',
  'returned',
  'replaced',
  'voided',
] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** Someone still has to act on a report with one of these statuses, so phones hold it whatever its age. */
export const OPEN_STATUSES: ReportStatus[] = ['open', 'in_progress', 'returned'];

/** Reports with these statuses stay readable, but count nowhere. */
export const WITHDRAWN_STATUSES: ReportStatus[] = ['replaced', 'voided'];

export function isWithdrawn({ status }: { status: ReportStatus }): boolean {
  return WITHDRAWN_STATUSES.includes(status);
}

export function getInitialStatus(type: ReportType): ReportStatus {
  return type === 'qhsse_event' || type === 'ncr' ? 'open' : 'received';
}

/** A report's current revision, as the server lists it. */
export const ReportSchema = v.intersect([
  TypedContentSchema,
  v.object({
    id: v.string(),
    projectId: v.string(),
    reportNumber: v.string(),
    revision: v.number(),
    authorId: v.string(),
    authorName: v.string(),
    submittedAt: v.string(),
    receivedAt: v.string(),
    date: v.string(),
    locationId: v.nullable(v.string()),
    labels: v.record(v.string(), v.string()),
    attachments: v.array(AttachmentSchema),
    status: v.picklist(REPORT_STATUSES),
    followUp: FollowUpSchema,
    replacesReportId: v.nullable(v.string()),
    replacedByReportId: v.nullable(v.string()),
    /** On a work log, the daily HSE reports that cover its hours, or those of a work log that it replaces. */
    dailyReportIds: v.array(v.string()),
  }),
]);
export type Report = v.InferOutput<typeof ReportSchema>;

const ReportRevisionSchema = v.intersect([
  TypedContentSchema,
  v.object({
    revision: v.number(),
    submittedAt: v.string(),
    receivedAt: v.string(),
    labels: v.record(v.string(), v.string()),
    attachments: v.array(AttachmentSchema),
  }),
]);
export type ReportRevision = v.InferOutput<typeof ReportRevisionSchema>;

/** `revisions` is in ascending order, and ends with the current one. */
export const ReportDetailSchema = v.intersect([ReportSchema, v.object({ revisions: v.array(ReportRevisionSchema) })]);
export type ReportDetail = v.InferOutput<typeof ReportDetailSchema>;
