import * as v from 'valibot';
import { ATTACHMENT_KINDS, MAX_ATTACHMENT_COUNT } from '../attachments';
import { createMessage } from '../validation/messages';
import {
  createIntegerSchema,
  createTextSchema,
  hasUniqueItems,
  TimestampSchema,
  UuidSchema,
} from '../validation/primitives';
import { MAX_POINT_COUNT } from './inspection-report';
import type { ReportType } from './report-content';

export const RevisionSchema = createIntegerSchema(1, 1_000_000);

const SubmittedAttachmentSchema = v.object({
  id: UuidSchema,
  key: createTextSchema(1, 200),
  kind: v.picklist(ATTACHMENT_KINDS),
  fileName: createTextSchema(1, 255),
});
export type SubmittedAttachment = v.InferOutput<typeof SubmittedAttachmentSchema>;

export function createAttachmentListSchema(maxCount: number): v.GenericSchema<SubmittedAttachment[]> {
  return v.pipe(
    v.array(SubmittedAttachmentSchema),
    v.maxLength(maxCount, createMessage('tooMany', maxCount)),
    v.check((attachments) => hasUniqueItems(attachments.map(({ id }) => id)), createMessage('repeated')),
  );
}

/** The body of `PUT /projects/:projectId/reports/:type/:reportId`. */
export interface Submission {
  revision: number;
  submittedAt: string;
  content: unknown;
  attachments: SubmittedAttachment[];
  /** The author's returned report that this one corrects. Only the first revision to arrive sets it. */
  replacesReportId: string | null;
}

export function createSubmissionSchema(
  type: ReportType,
  contentSchema: v.GenericSchema,
): v.GenericSchema<unknown, Submission> {
  const maxAttachmentCount = type === 'inspection' ? MAX_ATTACHMENT_COUNT * MAX_POINT_COUNT : MAX_ATTACHMENT_COUNT;
  return v.object({
    revision: RevisionSchema,
    submittedAt: TimestampSchema,
    content: contentSchema,
    attachments: v.optional(createAttachmentListSchema(maxAttachmentCount), []),
    replacesReportId: v.nullish(UuidSchema, null),
  });
}

export const ReceiptSchema = v.object({
  id: v.string(),
  revision: v.number(),
  reportNumber: v.string(),
  receivedAt: v.string(),
});
export type Receipt = v.InferOutput<typeof ReceiptSchema>;
