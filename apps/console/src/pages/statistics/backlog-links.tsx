import { OPEN_STATUSES } from '@field-reporting/domain/reports/report';
import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import type { Statistics } from '@field-reporting/domain/statistics/statistics';
import { formatTotal } from '@field-reporting/domain/statistics/tables';
import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { useLocale } from '../../i18n/use-locale';
import { buildReportListPath } from '../../reports/report-paths';

function BacklogCount({ label, count, filter }: { label: string; count: number; filter?: ReportFilter }): ReactNode {
  const locale = useLocale();
  const project = useProject();
  const text = `${label}: ${formatTotal(count, locale)}`;
  if (!filter || count === 0)
    return (
      <Text size="sm" fw={600}>
        {text}
      </Text>
    );
  return (
    <Anchor component={Link} to={buildReportListPath(project.id, filter)} size="sm" fw={600} underline="always">
      {text}
    </Anchor>
  );
}

export function NcrBacklog({ backlog }: Pick<Statistics, 'backlog'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="lg">
      <BacklogCount
        label={t('statistics.openToday')}
        count={backlog.openNcrCount}
        filter={{ type: 'ncr', status: OPEN_STATUSES }}
      />
      <BacklogCount
        label={t('statistics.overdueToday')}
        count={backlog.overdueNcrCount}
        filter={{ type: 'ncr', hasOverdueAction: 'true' }}
      />
    </Group>
  );
}

export function ActionBacklog({ backlog }: Pick<Statistics, 'backlog'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="lg">
      <BacklogCount label={t('statistics.openToday')} count={backlog.openActionCount} />
      <BacklogCount
        label={t('statistics.overdueToday')}
        count={backlog.overdueActionCount}
        filter={{ hasOverdueAction: 'true' }}
      />
    </Group>
  );
}
