import { hasPermission } from '@field-reporting/domain/permissions';
import type { Report } from '@field-reporting/domain/reports/report';
import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import { Button, Group } from '@mantine/core';
import { IconArrowLeft } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useParams } from 'react-router';
import * as v from 'valibot';
import { useProject } from '../../api/viewer';
import { DownloadButton } from '../../components/download-button';
import { QueryContent } from '../../components/query-content';
import { NotFoundPage } from '../../pages/error-pages';
import { ChangeDialogProvider } from '../follow-up/change-dialog';
import { useReportLookup } from '../queries';
import { buildReportListPath } from '../report-paths';
import { useActor } from '../use-actor';
import classes from './detail.module.css';
import { ReportView } from './report-view';
import { UnreadableReportView } from './unreadable-report-view';

/** Returns to the list with the filter that it had. */
function BackLink(): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const state = useLocation().state as { listSearch: string } | null;
  return (
    <Button
      component={Link}
      to={{ pathname: buildReportListPath(project.id), search: state?.listSearch }}
      variant="subtle"
      size="compact-sm"
      ml={-6}
      leftSection={<IconArrowLeft size={16} />}
    >
      {t('reportList.title')}
    </Button>
  );
}

function PdfButton({ report: { projectId, id, reportNumber } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <DownloadButton
      variant="default"
      aria-label={t('report.download', { fileName: 'PDF' })}
      path={`/projects/${projectId}/reports/${id}/pdf`}
      fileName={`${reportNumber}.pdf`}
    >
      PDF
    </DownloadButton>
  );
}

function ReportLookup({ reportId }: { reportId: string }): ReactNode {
  const query = useReportLookup(reportId);
  const report = query.data?.report;
  const canExport = hasPermission(useActor().role, 'exportReports');
  return (
    <ChangeDialogProvider>
      <Group justify="space-between" mih={36} mb={4}>
        <BackLink />
        {report && canExport && <PdfButton report={report} />}
      </Group>
      <QueryContent query={query}>
        {(lookup) =>
          lookup.report ? (
            <ReportView report={lookup.report} />
          ) : (
            <UnreadableReportView {...lookup} reportId={reportId} />
          )
        }
      </QueryContent>
    </ChangeDialogProvider>
  );
}

export function ReportPage(): ReactNode {
  const { reportId } = useParams();
  if (!v.is(UuidSchema, reportId)) return <NotFoundPage />;
  return (
    <div className={classes.page}>
      <ReportLookup key={reportId} reportId={reportId} />
    </div>
  );
}
