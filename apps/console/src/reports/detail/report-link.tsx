import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { useReportLookup } from '../queries';
import { buildReportPath } from '../report-paths';

/** A link to a related report, which shows its number and author once they have loaded. */
export function ReportLink({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const report = useReportLookup(reportId).data?.report;
  return (
    <Anchor
      component={Link}
      to={buildReportPath(project.id, reportId)}
      size="sm"
      fw={600}
      c="inherit"
      underline="always"
    >
      {report ? `${report.reportNumber} · ${report.authorName}` : t('report.openReport')}
    </Anchor>
  );
}
