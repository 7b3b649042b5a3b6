import type { AccessLogEntry, AccessLogPage as LogPage } from '@field-reporting/domain/admin/access-log';
import { formatTimestamp } from '@field-reporting/domain/time';
import { Button } from '@mantine/core';
import { IconHistory } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { EmptyList } from '../../components/empty-list';
import { ErrorAlert } from '../../components/error-alert';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { type Column, RecordTable } from '../../components/table/record-table';
import { useLocale } from '../../i18n/use-locale';

export function AccessLogPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  // The log spans projects, so it uses the browser's time zone.
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const logQuery = useInfiniteQuery({
    queryKey: ['access-log'],
    queryFn: ({ pageParam }) => sendRequest<LogPage>('GET', `/admin/access-log?beforeId=${pageParam}`),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.items).map((entry) => ({ ...entry, id: String(entry.id) })),
  });

  const columns: Column<Omit<AccessLogEntry, 'id'>>[] = [
    {
      header: t('accessLog.time'),
      kind: 'date',
      getText: (entry) => formatTimestamp(entry.createdAt, timezone, locale),
    },
    { header: t('accessLog.person'), kind: 'name', getText: (entry) => entry.userName },
    { header: t('accessLog.change'), getText: (entry) => t(`accessLog.actions.${entry.action}`) },
    {
      header: t('projects.details'),
      getText: ({ projectName, role, email }) =>
        [projectName, role && t(`labels.role.${role}`), email].filter(Boolean).join(' · '),
    },
    { header: t('accessLog.actor'), getText: (entry) => entry.actorName ?? t('accessLog.commandLine') },
  ];

  return (
    <Page title={t('accessLog.title')} description={t('accessLog.description', { timezone })}>
      <QueryContent query={logQuery}>
        {(entries) => (
          <RecordTable
            rows={entries}
            columns={columns}
            empty={<EmptyList icon={IconHistory} title={t('accessLog.emptyTitle')} hint={t('accessLog.emptyHint')} />}
          />
        )}
      </QueryContent>
      {logQuery.isFetchNextPageError && <ErrorAlert error={logQuery.error} />}
      {logQuery.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={logQuery.isFetchingNextPage}
          onClick={() => void logQuery.fetchNextPage()}
        >
          {t('accessLog.loadMore')}
        </Button>
      )}
    </Page>
  );
}
