import type { FollowUpChange } from './change';

/** The changes that the phone app offers. The console offers all. */
const PHONE_CHANGE_TYPES = [
  'comment',
  'start',
  'close',
  'reopen',
  'approve',
  'return',
  'complete_action',
  'verify_action',
  'reject_action',
] as const;
export type PhoneChangeType = (typeof PHONE_CHANGE_TYPES)[number];
export type PhoneChange = Extract<FollowUpChange, { type: PhoneChangeType }>;

export function isPhoneChangeType(type: string): type is PhoneChangeType {
  return PHONE_CHANGE_TYPES.some((changeType) => changeType === type);
}

/** Returns the comment, note or reason, or null for a change that takes no text. */
export function getChangeText(change: PhoneChange): string | null {
  if ('text' in change) return change.text;
  if ('note' in change) return change.note;
  return 'reason' in change ? change.reason : null;
}

export function replaceChangeText(change: PhoneChange, text: string): PhoneChange {
  if ('text' in change) return { ...change, text };
  if ('note' in change) return { ...change, note: text };
  return 'reason' in change ? { ...change, reason: text } : change;
}
