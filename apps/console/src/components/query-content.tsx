import { Button, Center, EmptyState, Loader } from '@mantine/core';
import { IconCloudOff } from '@tabler/icons-react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from './error-alert';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryStatus query={query} /> : children(query.data);
}

/** The loading or error state of a query that has no data yet. */
export function QueryStatus({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <Center p={64}>
        <Loader role="progressbar" aria-label={t('common.loading')} />
      </Center>
    );
  }
  return (
    <EmptyState
      role="alert"
      p={48}
      variant="light"
      color="red"
      size="sm"
      icon={<IconCloudOff />}
      title={t('common.loadFailed')}
      description={describeError(query.error, t)}
    >
      <Button variant="default" onClick={() => void query.refetch()}>
        {t('common.tryAgain')}
      </Button>
    </EmptyState>
  );
}
