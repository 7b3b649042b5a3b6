import { UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import type { ReportChangeType } from '@field-reporting/domain/follow-up/change';
import {
  canChangeReport,
  hasUnclassifiedInjury,
  isReportChangeApplicable,
} from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import { Button, Group, Stack, Text } from '@mantine/core';
import { IconLock } from '@tabler/icons-react';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportStatusBadge } from '../badges';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { DialogButton, ImmediateButton } from './change-buttons';

function CloseButton({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const reasonId = useId();
  const { id, revision, followUp } = report;

  if (canChangeReport(actor, report, 'close')) {
    const warnings: string[] = [];
    if (hasUnclassifiedInjury(report, actor.role)) warnings.push(t('change.injuryUnclassified'));
    if (!followUp.rootCause) warnings.push(t('change.rootCauseMissing'));
    return (
      <DialogButton variant="filled" reportId={id} draft={{ type: 'close', revision, note: '' }} warnings={warnings} />
    );
  }

  const isBlockedByActions = canChangeReport(actor, { ...report, followUp: { ...followUp, actions: [] } }, 'close');
  if (!isBlockedByActions) return null;
  const unfinishedActions = followUp.actions.filter(({ status }) => UNFINISHED_ACTION_STATUSES.includes(status));
  return (
    <>
      <Button disabled leftSection={<IconLock size={16} />} aria-describedby={reasonId}>
        {t('followUp.button.close')}
      </Button>
      <Text id={reasonId} size="sm">
        {t('report.closeBlocked', { count: unfinishedActions.length })}
      </Text>
    </>
  );
}

export function StatusSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const { id, revision, status } = report;
  const canApplyChange = (changeType: ReportChangeType): boolean => canChangeReport(actor, report, changeType);
  const isAwaitingApproval = isReportChangeApplicable(report, 'approve');
  return (
    <Section title={t('common.status')} aside={<ReportStatusBadge status={status} />}>
      <Stack gap="xs">
        <Text size="sm" c="dimmed">
          {t(isAwaitingApproval ? 'report.awaitingApproval' : `report.statusHints.${status}`)}
        </Text>
        {canApplyChange('approve') && (
          <ImmediateButton variant="filled" reportId={id} change={{ type: 'approve', revision }} />
        )}
        <CloseButton report={report} />
        {canApplyChange('start') && <ImmediateButton reportId={id} change={{ type: 'start' }} />}
        {canApplyChange('reopen') && <DialogButton reportId={id} draft={{ type: 'reopen', note: '' }} />}
        {canApplyChange('restore') && <ImmediateButton reportId={id} change={{ type: 'restore' }} />}
        {(canApplyChange('return') || canApplyChange('void')) && (
          <Group gap="xs">
            {canApplyChange('return') && (
              <DialogButton flex="auto" reportId={id} draft={{ type: 'return', revision, reason: '' }} />
            )}
            {canApplyChange('void') && (
              <DialogButton flex="auto" reportId={id} draft={{ type: 'void', revision, reason: '' }} />
            )}
          </Group>
        )}
      </Stack>
    </Section>
  );
}
