import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { InjuryClass } from '@field-reporting/domain/follow-up/injuries';
import type { UseFormReturnType } from '@mantine/form';

export interface InjuryDraft {
  personName: string;
  /** Empty until chosen: a default class would end up in the statistics. */
  injuryClass: InjuryClass | '';
}

export const EMPTY_INJURY: InjuryDraft = { personName: '', injuryClass: '' };

/** A change that has nothing to fill in. */
export type ImmediateChange = Extract<
  FollowUpChange,
  { type: 'start' | 'approve' | 'restore' | 'verify_action' | 'set_high_potential' }
>;

/** A change as its dialog holds it, before validation. */
export type ChangeDraft =
  | Exclude<FollowUpChange, ImmediateChange | { type: 'comment' | 'classify_injuries' }>
  | { type: 'classify_injuries'; injuries: InjuryDraft[] };

export type ChangeForm = UseFormReturnType<ChangeDraft>;

/** `draft` holds the revision or completion that was on screen when the dialog opened. */
export interface ChangeRequest {
  reportId: string;
  draft: ChangeDraft;
  /** The description of the action that the change concerns. */
  subject?: string;
  warnings?: string[];
}
