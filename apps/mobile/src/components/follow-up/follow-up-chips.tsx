import { type ActionStatus, type CorrectiveAction, isActionOverdue } from '@field-reporting/domain/follow-up/action';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Optimistic } from '../../services/follow-up/apply-entries';
import { useToday } from '../../state/use-now';
import { Chip, type ChipAppearance, type ChipProps } from '../../ui/chip';

const ACTION_APPEARANCES: Record<ActionStatus, ChipAppearance> = {
  open: { icon: 'record-circle-outline', tone: 'primary' },
  completed: { icon: 'timer-sand', tone: 'textSecondary' },
  verified: { icon: 'shield-check-outline', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'textSecondary' },
};

export function UnsentChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="warning" icon="clock-outline" label={t('followUp.unsent')} />;
}

export function useActionStatus(action: CorrectiveAction): ChipProps {
  const { t } = useTranslation();
  const today = useToday();
  if (isActionOverdue(action, today))
    return { tone: 'danger', icon: 'calendar-alert', label: t('followUpLabels.overdue') };
  return { ...ACTION_APPEARANCES[action.status], label: t(`followUpLabels.actionStatus.${action.status}`) };
}

export function ActionChips({ action }: { action: Optimistic<CorrectiveAction> }): ReactElement {
  const status = useActionStatus(action);
  return (
    <>
      <Chip {...status} />
      {action.isStatusUnsent && <UnsentChip />}
    </>
  );
}
