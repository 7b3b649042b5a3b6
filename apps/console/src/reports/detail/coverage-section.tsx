import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../section';
import { ReportLink } from './report-link';

/** The daily HSE reports through which a work log's hours reach the statistics. */
export function CoverageSection({ dailyReportIds }: { dailyReportIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const count = dailyReportIds.length;
  return (
    <Section title={t('labels.reportType.daily_hse')}>
      <Stack gap="xs" align="flex-start">
        <Text size="sm" c="dimmed">
          {count === 0 ? t('report.notCovered') : t('report.covered', { count })}
        </Text>
        {dailyReportIds.map((reportId) => (
          <ReportLink key={reportId} reportId={reportId} />
        ))}
      </Stack>
    </Section>
  );
}
