import * as v from 'valibot';
import { AttachmentSchema } from '../attachments';

const ACTION_STATUSES = ['open', 'completed', 'verified', 'cancelled'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** An action with one of these statuses keeps its report from closing. */
export const UNFINISHED_ACTION_STATUSES: ActionStatus[] = ['open', 'completed'];

/** `id` is that of the `complete_action` entry. */
const CompletionSchema = v.object({
  id: v.string(),
  submittedAt: v.string(),
  note: v.string(),
  attachments: v.array(AttachmentSchema),
});
export type Completion = v.InferOutput<typeof CompletionSchema>;

/** Holds nothing of its report but the id and number, because the owner may not be allowed to read the report. */
export const CorrectiveActionSchema = v.object({
  id: v.string(),
  projectId: v.string(),
  reportId: v.string(),
  reportNumber: v.string(),
  description: v.string(),
  ownerId: v.string(),
  ownerName: v.string(),
  dueDate: v.string(),
  status: v.picklist(ACTION_STATUSES),
  completion: v.nullable(CompletionSchema),
  /** Why the last completion was rejected, until the next one arrives. */
  rejectionReason: v.nullable(v.string()),
});
export type CorrectiveAction = v.InferOutput<typeof CorrectiveActionSchema>;

/** `today` is the date in the project's time zone. */
export function isActionOverdue(action: Pick<CorrectiveAction, 'status' | 'dueDate'>, today: string): boolean {
  return action.status === 'open' && action.dueDate < today;
}
