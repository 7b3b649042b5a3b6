import { isActionOverdue } from '@field-reporting/domain/follow-up/action';
import { hasUnclassifiedInjury } from '@field-reporting/domain/follow-up/rules';
import { isWithdrawn, type Report, type ReportStatus } from '@field-reporting/domain/reports/report';
import { isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import {
  IconAlertOctagon,
  IconArrowBackUp,
  IconBan,
  IconBandage,
  IconBolt,
  IconCircleCheck,
  IconCircleDot,
  IconClockExclamation,
  IconEyeCheck,
  IconInbox,
  IconProgress,
  IconReplace,
} from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type BadgeStyle, StatusBadge } from '../components/status-badge';
import { useToday } from '../components/use-today';
import { useActor } from './use-actor';

const STYLE_BY_STATUS: Record<ReportStatus, BadgeStyle> = {
  received: { icon: IconInbox, color: 'gray' },
  open: { icon: IconCircleDot, color: 'blue' },
  in_progress: { icon: IconProgress, color: 'blue' },
  closed: { icon: IconCircleCheck, color: 'green' },
  approved: { icon: IconCircleCheck, color: 'green' },
  returned: { icon: IconArrowBackUp, color: 'yellow' },
  replaced: { icon: IconReplace, color: 'gray' },
  voided: { icon: IconBan, color: 'gray' },
};

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...STYLE_BY_STATUS[status]} label={t(`labels.reportStatus.${status}`)} />;
}

/** How serious the report's findings are. */
export function FindingBadges({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  if (isWithdrawn(report)) return null;

  const { isHighPotential } = report.followUp;
  const failedPoints =
    report.type === 'inspection' ? report.content.points.filter((point) => point.result === 'not_ok') : [];
  return (
    <>
      {isSeriousReport(report) && <StatusBadge icon={IconAlertOctagon} color="red" label={t('reportList.serious')} />}
      {isHighPotential && <StatusBadge icon={IconBolt} color="red" label={t('followUp.field.highPotential')} />}
      {failedPoints.length > 0 && (
        <StatusBadge
          icon={IconAlertOctagon}
          color="yellow"
          label={t('reportList.failedPoints', { count: failedPoints.length })}
        />
      )}
    </>
  );
}

/** What someone still has to do about the report. */
export function TaskBadges({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const today = useToday();
  if (isWithdrawn(report)) return null;

  const { actions } = report.followUp;
  return (
    <>
      {hasUnclassifiedInjury(report, role) && (
        <StatusBadge icon={IconBandage} color="yellow" label={t('reportList.flags.hasUnclassifiedInjury')} />
      )}
      {actions.some((action) => isActionOverdue(action, today)) && (
        <StatusBadge icon={IconClockExclamation} color="yellow" label={t('reportList.flags.hasOverdueAction')} />
      )}
      {actions.some((action) => action.status === 'completed') && (
        <StatusBadge icon={IconEyeCheck} color="yellow" label={t('reportList.actionToVerify')} />
      )}
    </>
  );
}
