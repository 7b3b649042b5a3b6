import * as v from 'valibot';
import { AttachmentSchema, MAX_ATTACHMENT_COUNT } from '../attachments';
import { createAttachmentListSchema } from '../reports/submission';
import { createMessage } from '../validation/messages';
import { TimestampSchema, UuidSchema } from '../validation/primitives';
import { type FollowUpChange, FollowUpChangeSchema } from './change';

/** Every reader of the report can download an entry's files, so a classification must not carry a medical document. */
export function canHaveAttachments({ type }: FollowUpChange): boolean {
  return type === 'comment' || type === 'complete_action';
}

/** The body of `PUT /projects/:projectId/follow-ups/:entryId`. */
export const FollowUpSubmissionSchema = v.pipe(
  v.object({
    reportId: UuidSchema,
    submittedAt: TimestampSchema,
    change: FollowUpChangeSchema,
    /** Uploaded with the entry's id as their `reportId`. */
    attachments: v.optional(createAttachmentListSchema(MAX_ATTACHMENT_COUNT), []),
  }),
  v.forward(
    v.check(
      ({ change, attachments }) => attachments.length === 0 || canHaveAttachments(change),
      createMessage('tooMany', 0),
    ),
    ['attachments'],
  ),
);
export type FollowUpSubmission = v.InferOutput<typeof FollowUpSubmissionSchema>;

export const FollowUpReceiptSchema = v.object({ id: v.string(), receivedAt: v.string() });
export type FollowUpReceipt = v.InferOutput<typeof FollowUpReceiptSchema>;

/** One item of a report's history. It never changes. */
export const FollowUpEntrySchema = v.object({
  id: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  submittedAt: v.string(),
  receivedAt: v.string(),
  change: FollowUpChangeSchema,
  /** The action that the change concerns, as it was after the change. */
  action: v.nullable(v.object({ description: v.string(), ownerName: v.string() })),
  attachments: v.array(AttachmentSchema),
});
export type FollowUpEntry = v.InferOutput<typeof FollowUpEntrySchema>;
