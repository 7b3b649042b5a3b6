import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { IconName } from '../../ui/icon';

export const ENTRY_ICONS: Record<FollowUpChange['type'], IconName> = {
  comment: 'comment-text-outline',
  start: 'progress-wrench',
  close: 'check-all',
  reopen: 'lock-open-variant-outline',
  approve: 'check-decagram',
  return: 'undo-variant',
  void: 'cancel',
  restore: 'restore',
  set_root_cause: 'magnify',
  classify_injuries: 'medical-bag',
  set_high_potential: 'flag-outline',
  correct_event_type: 'pencil-outline',
  assign_action: 'account-arrow-right-outline',
  edit_action: 'pencil-outline',
  complete_action: 'check',
  verify_action: 'shield-check-outline',
  reject_action: 'undo-variant',
  cancel_action: 'cancel',
};
