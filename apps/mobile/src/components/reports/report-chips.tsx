import type { ReportStatus } from '@field-reporting/domain/reports/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportState } from '../../database/stored-reports';
import { Chip, type ChipAppearance } from '../../ui/chip';

const STATE_APPEARANCES: Record<ReportState, ChipAppearance> = {
  draft: { icon: 'pencil-outline', tone: 'textSecondary' },
  queued: { icon: 'clock-outline', tone: 'warning' },
  sent: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

const STATUS_APPEARANCES: Record<ReportStatus, ChipAppearance> = {
  received: { icon: 'tray-arrow-down', tone: 'textSecondary' },
  open: { icon: 'record-circle-outline', tone: 'primary' },
  in_progress: { icon: 'progress-wrench', tone: 'primary' },
  closed: { icon: 'check-all', tone: 'success' },
  approved: { icon: 'check-decagram', tone: 'success' },
  returned: { icon: 'undo-variant', tone: 'warning' },
  replaced: { icon: 'swap-horizontal', tone: 'textSecondary' },
  voided: { icon: 'cancel', tone: 'textSecondary' },
};

/** A report's delivery state. */
export function StateChip({ state }: { state: ReportState }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`reports.state.${state}`)} {...STATE_APPEARANCES[state]} />;
}

/** A report's follow-up status on the server. */
export function StatusChip({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`labels.reportStatus.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
