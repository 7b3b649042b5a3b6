import { REPORT_STATUSES, WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import { type Breakdown, describeBreakdowns } from '@field-reporting/domain/statistics/charts';
import type { Period } from '@field-reporting/domain/statistics/statistics';
import { formatTotal } from '@field-reporting/domain/statistics/tables';
import { Anchor, Box, Group, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { useLocale } from '../../i18n/use-locale';
import { buildReportListPath } from '../../reports/report-paths';
import { ChartCard } from './chart-card';
import classes from './statistics.module.css';

const COLLAPSED_ROW_COUNT = 5;
const COUNTED_STATUSES = REPORT_STATUSES.filter((status) => !WITHDRAWN_STATUSES.includes(status));

function BreakdownCard({ breakdown, period }: { breakdown: Breakdown; period: Period }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const [isExpanded, { toggle }] = useDisclosure();
  const { heading, rows } = breakdown;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const periodFilter = { fromDate: period.fromDate, toDate: period.toDate, status: COUNTED_STATUSES };
  const maxCount = Math.max(1, ...rows.map(({ count }) => count));
  return (
    <ChartCard title={heading}>
      {visibleRows.map(({ label, count, filter }) => (
        <Box key={label}>
          <Group justify="space-between" wrap="nowrap" mb={4}>
            {filter && count > 0 ? (
              <Anchor
                component={Link}
                to={buildReportListPath(project.id, { ...filter, ...periodFilter })}
                size="sm"
                truncate
              >
                {label}
              </Anchor>
            ) : (
              <Text size="sm" truncate>
                {label}
              </Text>
            )}
            <Text size="sm" fw={600}>
              {formatTotal(count, locale)}
            </Text>
          </Group>
          <Box className={classes.track}>
            <Box className={classes.bar} w={`${(count / maxCount) * 100}%`} />
          </Box>
        </Box>
      ))}
      {rows.length === 0 && (
        <Text c="dimmed" size="sm">
          {t('statistics.noEvents')}
        </Text>
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Anchor component="button" size="sm" fw={600} mr="auto" aria-expanded={isExpanded} onClick={toggle}>
          {isExpanded ? t('statistics.showFewer') : t('statistics.showAll', { rowCount: rows.length })}
        </Anchor>
      )}
    </ChartCard>
  );
}

export function Breakdowns({ period }: { period: Period }): ReactNode {
  const locale = useLocale();
  return (
    <SimpleGrid cols={{ base: 1, md: 3 }}>
      {describeBreakdowns(period, locale).map((breakdown) => (
        <BreakdownCard key={breakdown.heading} breakdown={breakdown} period={period} />
      ))}
    </SimpleGrid>
  );
}
