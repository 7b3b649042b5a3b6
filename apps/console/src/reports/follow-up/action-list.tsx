import { type ActionStatus, type CorrectiveAction, isActionOverdue } from '@field-reporting/domain/follow-up/action';
import type { ActionChangeType } from '@field-reporting/domain/follow-up/change';
import { canChangeAction } from '@field-reporting/domain/follow-up/rules';
import { formatDate } from '@field-reporting/domain/time';
import { Group, Stack, Text } from '@mantine/core';
import { IconBan, IconCircleCheck, IconCircleDashed, IconClockExclamation, IconEyeCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type BadgeStyle, StatusBadge } from '../../components/status-badge';
import { useToday } from '../../components/use-today';
import { useLocale } from '../../i18n/use-locale';
import { AttachmentList } from '../attachments/attachment-list';
import { useActor } from '../use-actor';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { UserText } from '../user-text';
import { DialogButton, ImmediateButton } from './change-buttons';
import classes from './follow-up.module.css';

const STYLE_BY_STATUS: Record<ActionStatus, BadgeStyle> = {
  open: { icon: IconCircleDashed, color: 'blue' },
  completed: { icon: IconEyeCheck, color: 'yellow' },
  verified: { icon: IconCircleCheck, color: 'green' },
  cancelled: { icon: IconBan, color: 'gray' },
};

function ActionButtons({ action }: { action: CorrectiveAction }): ReactNode {
  const actor = useActor();
  const { id: actionId, reportId, description, ownerId, dueDate, completion } = action;
  const canApplyChange = (changeType: ActionChangeType): boolean => canChangeAction(actor, action, changeType);
  const buttonProps = { reportId, size: 'xs' };
  return (
    <div className={classes.buttons}>
      {canApplyChange('complete_action') && (
        <DialogButton
          {...buttonProps}
          variant="light"
          subject={description}
          draft={{ type: 'complete_action', actionId, note: '' }}
        />
      )}
      {completion && canApplyChange('verify_action') && (
        <ImmediateButton
          {...buttonProps}
          variant="light"
          change={{ type: 'verify_action', actionId, completionId: completion.id }}
        />
      )}
      {completion && canApplyChange('reject_action') && (
        <DialogButton
          {...buttonProps}
          subject={description}
          draft={{ type: 'reject_action', actionId, completionId: completion.id, reason: '' }}
        />
      )}
      {canApplyChange('edit_action') && (
        <DialogButton {...buttonProps} draft={{ type: 'edit_action', actionId, description, ownerId, dueDate }} />
      )}
      {canApplyChange('cancel_action') && (
        <DialogButton {...buttonProps} subject={description} draft={{ type: 'cancel_action', actionId, reason: '' }} />
      )}
    </div>
  );
}

function ActionItem({ action }: { action: CorrectiveAction }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const formatTimestamp = useTimestampFormatter();
  const { description, ownerName, dueDate, status, completion, rejectionReason } = action;
  return (
    <Stack component="li" className={classes.dividedItem} gap="xs">
      <Group justify="space-between" align="flex-start" gap="xs">
        <Stack gap={2} flex="1 1 14rem">
          <UserText fw={600} c={status === 'cancelled' ? 'dimmed' : undefined}>
            {description}
          </UserText>
          <Text size="sm" c="dimmed">
            {ownerName} · {t('report.due', { date: formatDate(dueDate, locale) })}
          </Text>
        </Stack>
        {isActionOverdue(action, today) ? (
          <StatusBadge icon={IconClockExclamation} color="red" label={t('followUp.overdue')} />
        ) : (
          <StatusBadge {...STYLE_BY_STATUS[status]} label={t(`followUp.actionStatus.${status}`)} />
        )}
      </Group>
      {rejectionReason && (
        <div className={classes.quote}>
          <Text size="xs" c="dimmed">
            {t('followUp.entry.reject_action')}
          </Text>
          <UserText size="sm">{rejectionReason}</UserText>
        </div>
      )}
      {completion && (
        <div className={classes.quote}>
          <Text size="xs" c="dimmed">
            {t('followUp.entry.complete_action')} · {formatTimestamp(completion.submittedAt)}
          </Text>
          <UserText size="sm">{completion.note}</UserText>
          <AttachmentList attachments={completion.attachments} />
        </div>
      )}
      <ActionButtons action={action} />
    </Stack>
  );
}

export function ActionList({ actions }: { actions: CorrectiveAction[] }): ReactNode {
  return (
    <ul className={classes.list}>
      {actions.map((action) => (
        <ActionItem key={action.id} action={action} />
      ))}
    </ul>
  );
}
