import * as v from 'valibot';
import { EVENT_TYPES } from '../reports/qhsse-event';
import { RevisionSchema } from '../reports/submission';
import { createMessage } from '../validation/messages';
import { createTextSchema, DateSchema, OptionalTextSchema, UuidSchema } from '../validation/primitives';
import { InjuryListSchema } from './injuries';

/** A comment, reason, root cause, completion note or action description. */
const FollowUpTextSchema = createTextSchema(1, 4000);

const ActionFieldsSchema = v.object({
  description: FollowUpTextSchema,
  ownerId: UuidSchema,
  dueDate: DateSchema,
});
export type ActionFields = v.InferOutput<typeof ActionFieldsSchema>;

// `revision` is the one that the reviewer saw. The server refuses the change when the report has another.
const ReportChangeSchema = v.variant('type', [
  v.object({ type: v.literal('comment'), text: FollowUpTextSchema }),
  v.object({ type: v.literal('start') }),
  v.object({ type: v.literal('close'), revision: RevisionSchema, note: OptionalTextSchema }),
  v.object({ type: v.literal('reopen'), note: OptionalTextSchema }),
  v.object({ type: v.literal('approve'), revision: RevisionSchema }),
  v.object({ type: v.literal('return'), revision: RevisionSchema, reason: FollowUpTextSchema }),
  v.object({ type: v.literal('void'), revision: RevisionSchema, reason: FollowUpTextSchema }),
  v.object({ type: v.literal('restore') }),
  v.object({ type: v.literal('set_root_cause'), rootCause: FollowUpTextSchema }),
  v.object({ type: v.literal('classify_injuries'), injuries: InjuryListSchema }),
  v.object({ type: v.literal('set_high_potential'), isHighPotential: v.boolean() }),
  v.object({ type: v.literal('correct_event_type'), eventType: v.picklist(EVENT_TYPES, createMessage('chooseOne')) }),
  // The new action takes the id of this entry.
  v.object({ type: v.literal('assign_action'), ...ActionFieldsSchema.entries }),
]);
export type ReportChange = v.InferOutput<typeof ReportChangeSchema>;
export type ReportChangeType = ReportChange['type'];

// `completionId` is the `completion.id` that the reviewer saw.
const ActionChangeSchema = v.variant('type', [
  v.object({ type: v.literal('edit_action'), actionId: UuidSchema, ...ActionFieldsSchema.entries }),
  v.object({ type: v.literal('complete_action'), actionId: UuidSchema, note: FollowUpTextSchema }),
  v.object({ type: v.literal('verify_action'), actionId: UuidSchema, completionId: UuidSchema }),
  v.object({
    type: v.literal('reject_action'),
    actionId: UuidSchema,
    completionId: UuidSchema,
    reason: FollowUpTextSchema,
  }),
  v.object({ type: v.literal('cancel_action'), actionId: UuidSchema, reason: FollowUpTextSchema }),
]);
export type ActionChange = v.InferOutput<typeof ActionChangeSchema>;
export type ActionChangeType = ActionChange['type'];

export const FollowUpChangeSchema = v.variant('type', [...ReportChangeSchema.options, ...ActionChangeSchema.options]);
export type FollowUpChange = ReportChange | ActionChange;
