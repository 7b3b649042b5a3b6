import { hasPermission } from '@field-reporting/domain/permissions';
import { getInitialStatus, type Report, type ReportDetail } from '@field-reporting/domain/reports/report';
import { Button, Group, Stack, Text } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/page';
import { useDownload } from '../../components/use-download';
import { AttentionBadges, ReportStatusBadge } from '../badges';
import { ActionsSection } from '../follow-up/actions-section';
import { AssessmentSection } from '../follow-up/assessment-section';
import { HistorySection } from '../follow-up/history-section';
import { RootCauseSection } from '../follow-up/root-cause-section';
import { StatusSection } from '../follow-up/status-section';
import { getTypeLabel, isWithdrawn } from '../report-facts';
import { useActor } from '../use-actor';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { ContentSection } from './content-section';
import { CoverageSection } from './coverage-section';
import classes from './detail.module.css';
import { ReportNotices } from './report-notices';

function PdfButton({ report: { projectId, id, reportNumber } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <Button
      variant="default"
      leftSection={<IconDownload size={18} />}
      aria-label={t('report.download', { fileName: 'PDF' })}
      loading={download.isPending}
      onClick={() =>
        download.mutate({ path: `/projects/${projectId}/reports/${id}/pdf`, fileName: `${reportNumber}.pdf` })
      }
    >
      PDF
    </Button>
  );
}

export function ReportView({ report }: { report: ReportDetail }): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const formatTimestamp = useTimestampFormatter();
  const isFollowedToClosure = getInitialStatus(report.type) === 'open';
  const hasCoverage = report.type === 'work_log' && !isWithdrawn(report) && hasPermission(role, 'readStatistics');
  return (
    <Page
      title={`${getTypeLabel(report, t)} ${report.reportNumber}`}
      actions={hasPermission(role, 'exportReports') && <PdfButton report={report} />}
    >
      <Group gap={8} mt={-10}>
        <ReportStatusBadge status={report.status} />
        <AttentionBadges report={report} />
        <Text size="sm" c="dimmed">
          {t('report.byline', { name: report.authorName, time: formatTimestamp(report.submittedAt) })}
        </Text>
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
