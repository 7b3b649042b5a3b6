import { hasPermission } from '@field-reporting/domain/permissions';
import { getInitialStatus, isWithdrawn, type ReportDetail } from '@field-reporting/domain/reports/report';
import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/page';
import { FindingBadges, ReportStatusBadge, TaskBadges } from '../badges';
import { ActionsSection } from '../follow-up/actions-section';
import { AssessmentSection } from '../follow-up/assessment-section';
import { HistorySection } from '../follow-up/history-section';
import { RootCauseSection } from '../follow-up/root-cause-section';
import { StatusSection } from '../follow-up/status-section';
import { getTypeLabel } from '../type-label';
import { useActor } from '../use-actor';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { ContentSection } from './content-section';
import { CoverageSection } from './coverage-section';
import classes from './detail.module.css';
import { ReportNotices } from './report-notices';

export function ReportView({ report }: { report: ReportDetail }): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const formatTimestamp = useTimestampFormatter();
  const isFollowedToClosure = getInitialStatus(report.type) === 'open';
  const hasCoverage = report.type === 'work_log' && !isWithdrawn(report) && hasPermission(role, 'readStatistics');
  return (
    <Page
      title={`${getTypeLabel(report, t)} ${report.reportNumber}`}
      description={t('report.byline', { name: report.authorName, time: formatTimestamp(report.submittedAt) })}
    >
      <Group gap={8} mt={-10}>
        <ReportStatusBadge status={report.status} />
        <FindingBadges report={report} />
        <TaskBadges report={report} />
      </Group>
      <ReportNotices report={report} />
      <div className={classes.layout}>
        <ContentSection key={report.revision} report={report} />
        <Stack className={classes.aside}>
          <StatusSection report={report} />
          {report.type === 'qhsse_event' && <AssessmentSection event={report} />}
          {hasCoverage && <CoverageSection dailyReportIds={report.dailyReportIds} />}
        </Stack>
        <Stack>
          {isFollowedToClosure && <RootCauseSection report={report} />}
          {isFollowedToClosure && <ActionsSection report={report} />}
          <HistorySection report={report} />
        </Stack>
      </div>
    </Page>
  );
}
