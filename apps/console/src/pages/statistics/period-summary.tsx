import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { countLostTimeInjuries, countRecordableInjuries } from '@field-reporting/domain/statistics/safety-rates';
import { type Period, WARNING_NAMES, type WarningName } from '@field-reporting/domain/statistics/statistics';
import { formatRate, formatTotal } from '@field-reporting/domain/statistics/tables';
import { Anchor, Box, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { IconAlertTriangle, IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { useLocale } from '../../i18n/use-locale';
import { buildReportListPath } from '../../reports/report-paths';
import classes from './statistics.module.css';

const FILTER_BY_WARNING: Record<WarningName, ReportFilter> = {
  unclassifiedInjuryCount: { type: 'qhsse_event', hasUnclassifiedInjury: 'true' },
  uncoveredWorkLogCount: { type: 'work_log', coverage: 'none' },
  doubleCoveredWorkLogCount: { type: 'work_log', coverage: 'multiple' },
};

function Tile({ label, value, notes }: { label: string; value: string; notes: string[] }): ReactNode {
  return (
    <Box role="group" aria-label={label} className={classes.tile}>
      <Text fw={600}>{label}</Text>
      <Text fz={{ base: 28, sm: 36 }} fw={700} lh={1.25}>
        {value}
      </Text>
      {notes.map((note) => (
        <Text key={note} c="dimmed" size="sm">
          {note}
        </Text>
      ))}
    </Box>
  );
}

function RateChecks({ period: { fromDate, toDate, totals } }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const warningNames = WARNING_NAMES.filter((name) => totals[name] > 0);
  if (warningNames.length === 0) {
    return (
      <Group className={classes.checks} gap="sm" wrap="nowrap">
        <IconCircleCheck size={20} color="var(--mantine-color-green-filled)" />
        <Text size="sm" flex={1}>
          {t('statistics.noWarnings')}
        </Text>
      </Group>
    );
  }
  return (
    <Group className={classes.checks} gap="sm" wrap="nowrap" align="flex-start" bg="var(--mantine-color-yellow-light)">
      <IconAlertTriangle size={20} color="var(--mantine-color-yellow-filled)" />
      <Stack gap={4} flex={1}>
        <Text size="sm" fw={600}>
          {t('statistics.warningsTitle')}
        </Text>
        {warningNames.map((name) => (
          <Text key={name} size="sm">
            <Anchor
              component={Link}
              to={buildReportListPath(project.id, { ...FILTER_BY_WARNING[name], fromDate, toDate })}
              underline="always"
              c="inherit"
              fw={600}
              inherit
            >
              {t(`statistics.total.${name}`)}: {formatTotal(totals[name], locale)}
            </Anchor>
            . {t(`statistics.warningEffect.${name}`)}
          </Text>
        ))}
      </Stack>
    </Group>
  );
}

export function PeriodSummary({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { totals, rates } = period;
  const describeCount = (label: string, count: number): string => `${label}:\u00a0${formatTotal(count, locale)}`;
  return (
    <Paper className={classes.clipped}>
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing={1} className={classes.tiles}>
        <Tile
          label="TRIR"
          value={formatRate(rates.trir, locale)}
          notes={[
            t('statistics.rate.trir'),
            describeCount(t('statistics.recordableInjuries'), countRecordableInjuries(totals)),
          ]}
        />
        <Tile
          label="LTIF"
          value={formatRate(rates.ltif, locale)}
          notes={[
            t('statistics.rate.ltif'),
            describeCount(t('statistics.lostTimeInjuries'), countLostTimeInjuries(totals)),
          ]}
        />
        <Tile
          label={t('statistics.heading.hours')}
          value={formatTotal(totals.hoursWorked, locale)}
          notes={[t('statistics.caption.hours')]}
        />
        <Tile
          label={t('statistics.heading.events')}
          value={formatTotal(totals.eventCount, locale)}
          notes={[describeCount(t('statistics.total.highPotentialCount'), totals.highPotentialCount)]}
        />
      </SimpleGrid>
      <RateChecks period={period} />
    </Paper>
  );
}
