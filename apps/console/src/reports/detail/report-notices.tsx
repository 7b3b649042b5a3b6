import { findStatusReason } from '@field-reporting/domain/follow-up/follow-up';
import type { Report } from '@field-reporting/domain/reports/report';
import { isSubmittedAfterReceipt } from '@field-reporting/domain/reports/report-summary';
import { Alert } from '@mantine/core';
import { IconArrowBackUp, IconBan, IconClockExclamation, IconReplace } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { UserText } from '../user-text';
import { ReportLink } from './report-link';

export const Notice = Alert.withProps({ role: 'note', radius: 12 });

/** What a reader must know before relying on the report. */
export function ReportNotices({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const { status, replacedByReportId, replacesReportId, submittedAt, receivedAt } = report;
  return (
    <>
      {(status === 'returned' || status === 'voided') && (
        <Notice
          color="yellow"
          icon={status === 'voided' ? <IconBan /> : <IconArrowBackUp />}
          title={t(`report.${status}`)}
        >
          <UserText size="sm">{findStatusReason(report.followUp)}</UserText>
        </Notice>
      )}
      {replacedByReportId && (
        <Notice color="yellow" icon={<IconReplace />}>
          {t('report.replacedBy')} <ReportLink reportId={replacedByReportId} />
        </Notice>
      )}
      {replacesReportId && (
        <Notice icon={<IconReplace />}>
          {t('report.replaces')} <ReportLink reportId={replacesReportId} />
        </Notice>
      )}
      {isSubmittedAfterReceipt(report) && (
        <Notice color="yellow" icon={<IconClockExclamation />} title={t('report.clockAhead')}>
          {t('report.clockAheadHint', {
            submitted: formatTimestamp(submittedAt),
            received: formatTimestamp(receivedAt),
          })}
        </Notice>
      )}
    </>
  );
}
