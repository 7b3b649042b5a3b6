import { hasPermission } from '@field-reporting/domain/permissions';
import type { Report } from '@field-reporting/domain/reports/report';
import { formatReportFilter } from '@field-reporting/domain/reports/report-filter';
import { Alert, Button, Divider, Group, Paper, Stack, Text } from '@mantine/core';
import { IconAlertCircle, IconFileDescription, IconFilterOff } from '@tabler/icons-react';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyList } from '../../components/empty-list';
import { ErrorAlert } from '../../components/error-alert';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { useReportSearch } from '../queries';
import { useActor } from '../use-actor';
import { ApprovalDialog } from './approval-dialog';
import { ExportMenu } from './export-menu';
import { FilterBar } from './filter-bar';
import classes from './list.module.css';
import { PendingAlerts } from './pending-alerts';
import { ReportList } from './report-list';
import { useReportFilter } from './use-report-filter';
import { ViewLinks } from './view-links';

function ListFooter({ query }: { query: UseInfiniteQueryResult<Report[]> }): ReactNode {
  const { t } = useTranslation();
  const count = query.data?.length ?? 0;
  return (
    <Stack px="md" py="sm" gap="sm">
      <ErrorAlert error={query.error} />
      <Group justify="space-between">
        <Text size="sm" c="dimmed" role="status">
          {t(query.hasNextPage ? 'reportList.newestCount' : 'reportList.reportCount', { count })}
        </Text>
        {query.hasNextPage && (
          <Button variant="default" loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
            {t('reportList.showOlder')}
          </Button>
        )}
      </Group>
    </Stack>
  );
}

function NoReports({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyList icon={IconFilterOff} title={t('reportList.noMatchesTitle')} hint={t('reportList.noMatchesHint')} />
  ) : (
    <EmptyList icon={IconFileDescription} title={t('reportList.emptyTitle')} hint={t('reportList.emptyHint')} />
  );
}

export function ReportListPage(): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const { filter, hasInvalidParameter, setFilter } = useReportFilter();
  const query = useReportSearch(filter);
  const [workLogsToApprove, setWorkLogsToApprove] = useState<Report[] | null>(null);
  return (
    <Page
      title={t('reportList.title')}
      description={t(`reportList.description.${role}`)}
      actions={hasPermission(role, 'exportReports') && <ExportMenu filter={filter} />}
    >
      <PendingAlerts />
      {hasInvalidParameter && (
        <Alert color="yellow" radius={12} icon={<IconAlertCircle />}>
          {t('reportList.invalidFilter')}
        </Alert>
      )}
      <Paper className={classes.card}>
        <ViewLinks filter={filter} />
        <FilterBar filter={filter} onChange={setFilter} />
        <Divider />
        <QueryContent query={query}>
          {(reports) =>
            reports.length === 0 ? (
              <NoReports isFiltered={formatReportFilter(filter) !== ''} />
            ) : (
              <ReportList
                reports={reports}
                isOutdated={query.isPlaceholderData}
                footer={<ListFooter query={query} />}
                onApprove={setWorkLogsToApprove}
              />
            )
          }
        </QueryContent>
      </Paper>
      {workLogsToApprove && <ApprovalDialog workLogs={workLogsToApprove} onClose={() => setWorkLogsToApprove(null)} />}
    </Page>
  );
}
