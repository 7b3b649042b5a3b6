import { Button, Divider, Group, Paper, Title } from '@mantine/core';
import { IconArrowRight, IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { EmptyList } from '../../components/empty-list';
import { QueryContent } from '../../components/query-content';
import { useReportSearch } from '../queries';
import { buildReportListPath } from '../report-paths';
import { useActor } from '../use-actor';
import classes from './list.module.css';
import { ReportRow } from './report-row';
import { OPEN_FILTER } from './view-links';

const ROW_COUNT = 5;

/** The newest open events and NCRs, for a project's overview. */
export function OpenReports(): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const listPath = buildReportListPath(useProject().id, OPEN_FILTER);
  const query = useReportSearch(OPEN_FILTER);
  return (
    <Paper className={classes.card}>
      <Group justify="space-between" gap="xs" p="md">
        <Title order={2}>{t(`reportList.openTitle.${role}`)}</Title>
        <Button
          component={Link}
          to={listPath}
          variant="subtle"
          size="compact-sm"
          rightSection={<IconArrowRight size={16} />}
        >
          {t('reportList.seeAll')}
        </Button>
      </Group>
      <Divider />
      <QueryContent query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyList icon={IconCircleCheck} title={t('reportList.noneOpenTitle')} hint={t('reportList.emptyHint')} />
          ) : (
            <ul className={classes.rows}>
              {reports.slice(0, ROW_COUNT).map((report) => (
                <ReportRow key={report.id} report={report} />
              ))}
            </ul>
          )
        }
      </QueryContent>
    </Paper>
  );
}
