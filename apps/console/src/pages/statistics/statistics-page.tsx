import '@mantine/charts/styles.css';
import { formatMonth, getMonthOfDate, MonthSchema } from '@field-reporting/domain/statistics/months';
import type { Statistics } from '@field-reporting/domain/statistics/statistics';
import { formatDate } from '@field-reporting/domain/time';
import { Divider, Group, SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import * as v from 'valibot';
import { sendRequest } from '../../api/client';
import { useProject } from '../../api/viewer';
import { DownloadButton } from '../../components/download-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { useToday } from '../../components/use-today';
import { useLocale } from '../../i18n/use-locale';
import { ActionBacklog, NcrBacklog } from './backlog-links';
import { Breakdowns } from './breakdowns';
import { FigureTable } from './figure-table';
import { MonthPicker } from './month-picker';
import { MonthlyChart } from './monthly-chart';
import { PeriodSummary } from './period-summary';
import { RateChart } from './rate-chart';
import classes from './statistics.module.css';

function Trends({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { month, months, backlog } = statistics;
  return (
    <>
      <Divider
        mt="xs"
        labelPosition="left"
        label={
          <Text size="sm" fw={600}>
            {t('statistics.trends', { month: formatMonth(month, locale) })}
          </Text>
        }
      />
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <RateChart months={months} />
        <MonthlyChart name="hours" months={months} />
        <MonthlyChart name="events" months={months} />
        <MonthlyChart name="inspections" months={months} />
        <MonthlyChart name="ncrs" months={months}>
          <NcrBacklog backlog={backlog} />
        </MonthlyChart>
        <MonthlyChart name="actions" months={months}>
          <ActionBacklog backlog={backlog} />
        </MonthlyChart>
      </SimpleGrid>
      <FigureTable statistics={statistics} />
    </>
  );
}

export function StatisticsPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const currentMonth = getMonthOfDate(useToday());
  const [searchParams, setSearchParams] = useSearchParams();
  const month = v.parse(v.fallback(MonthSchema, currentMonth), searchParams.get('month'));
  const periodName = searchParams.get('period') === 'month' ? 'month' : 'rollingYear';
  const query = useQuery({
    queryKey: ['statistics', project.id, month],
    queryFn: () => sendRequest<Statistics>('GET', `/projects/${project.id}/statistics?month=${month}`),
    placeholderData: keepPreviousData,
    // Follow-up on other pages changes the figures.
    staleTime: 0,
  });
  const period = query.data?.periods[periodName];

  function changeSelection(change: { month?: string; period?: string }): void {
    setSearchParams({ month, period: periodName, ...change }, { replace: true });
  }

  return (
    <Page
      title={t('statistics.title')}
      description={t('statistics.description', { timezone: project.timezone })}
      actions={
        <DownloadButton
          path={`/projects/${project.id}/exports/statistics.pdf?month=${month}`}
          fileName={`${project.name} ${t('statistics.title')} ${month}.pdf`}
        >
          {t('statistics.downloadPdf')}
        </DownloadButton>
      }
    >
      <Group gap="sm">
        <MonthPicker
          month={month}
          currentMonth={currentMonth}
          onChange={(value) => changeSelection({ month: value })}
        />
        <SegmentedControl
          aria-label={t('statistics.period')}
          data={[
            { value: 'month', label: t('statistics.month') },
            { value: 'rollingYear', label: t('statistics.rollingYear') },
          ]}
          value={periodName}
          onChange={(value) => changeSelection({ period: value })}
        />
        {period && (
          <Text c="dimmed" size="sm">
            {formatDate(period.fromDate, locale)} – {formatDate(period.toDate, locale)}
          </Text>
        )}
      </Group>
      <QueryContent query={query}>
        {(statistics) => (
          <Stack className={classes.page} aria-busy={query.isPlaceholderData}>
            <PeriodSummary period={statistics.periods[periodName]} />
            <Breakdowns period={statistics.periods[periodName]} />
            <Trends statistics={statistics} />
          </Stack>
        )}
      </QueryContent>
    </Page>
  );
}
