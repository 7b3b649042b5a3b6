import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import { Button } from '@mantine/core';
import { IconArrowLeft } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useParams } from 'react-router';
import * as v from 'valibot';
import { useProject } from '../../api/viewer';
import { QueryContent } from '../../components/query-content';
import { NotFoundPage } from '../../pages/error-pages';
import { ChangeDialogProvider } from '../follow-up/change-dialog';
import { useReportLookup } from '../queries';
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
      to={{ pathname: `/projects/${project.id}/reports`, search: state?.listSearch }}
      variant="subtle"
      size="compact-sm"
      ml={-6}
      mb={6}
      leftSection={<IconArrowLeft size={16} />}
    >
      {t('reportList.title')}
    </Button>
  );
}

function ReportLookup({ reportId }: { reportId: string }): ReactNode {
  const query = useReportLookup(reportId);
  return (
    <ChangeDialogProvider>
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
      <BackLink />
      <ReportLookup key={reportId} reportId={reportId} />
    </div>
  );
}
