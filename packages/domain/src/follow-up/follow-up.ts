import * as v from 'valibot';
import { EVENT_TYPES, type EventType } from '../reports/qhsse-event';
import { CorrectiveActionSchema, UNFINISHED_ACTION_STATUSES } from './action';
import { FollowUpEntrySchema } from './entry';
import { InjuryListSchema } from './injuries';

/** What happened to a report after it arrived. Its `status` is a field of the report. */
export const FollowUpSchema = v.object({
  rootCause: v.nullable(v.string()),
  correctedEventType: v.nullable(v.picklist(EVENT_TYPES)),
  isHighPotential: v.boolean(),
  /** Null until classified, and always for a role without `canReadInjuries`. */
  injuries: v.nullable(InjuryListSchema),
  actions: v.array(CorrectiveActionSchema),
  /** In order of arrival. A role without `canReadInjuries` gets no `classify_injuries` entry. */
  history: v.array(FollowUpEntrySchema),
});
export type FollowUp = v.InferOutput<typeof FollowUpSchema>;

/** Returns the type under which an event is shown and counted. */
export function getEventType(event: {
  content: { type: EventType };
  followUp: Pick<FollowUp, 'correctedEventType'>;
}): EventType {
  return event.followUp.correctedEventType ?? event.content.type;
}

export function hasUnfinishedActions({ actions }: Pick<FollowUp, 'actions'>): boolean {
  return actions.some((action) => UNFINISHED_ACTION_STATUSES.includes(action.status));
}

/** Returns why a report was last returned or voided, or null when it never was. */
export function findStatusReason({ history }: Pick<FollowUp, 'history'>): string | null {
  const reasons = history.flatMap(({ change }) =>
    change.type === 'return' || change.type === 'void' ? [change.reason] : [],
  );
  return reasons.pop() ?? null;
}
