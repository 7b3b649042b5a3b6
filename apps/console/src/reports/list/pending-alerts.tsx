import { formatPosition } from '@field-reporting/domain/reports/qhsse-event';
import { Alert, Anchor, Stack } from '@mantine/core';
import { IconUrgent } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useProject } from '../../api/viewer';
import { ErrorAlert } from '../../components/error-alert';
import { usePendingAlerts } from '../queries';
import { buildReportPath } from '../report-paths';
import { useTimestampFormatter } from '../use-timestamp-formatter';

/** Serious events whose report has not arrived. No filter hides them. */
export function PendingAlerts(): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const formatTimestamp = useTimestampFormatter();
  const { data: alerts = [], error } = usePendingAlerts();
  if (alerts.length === 0) return <ErrorAlert error={error} />;
  return (
    <Alert
      color="red"
      radius={12}
      icon={<IconUrgent />}
      title={t('reportList.pendingAlerts', { count: alerts.length })}
    >
      <Stack gap="xs" align="flex-start">
        {alerts.map(({ reportId, type, locationName, gps, occurredAt, authorName }) => (
          <Anchor
            key={reportId}
            component={Link}
            to={buildReportPath(project.id, reportId)}
            size="sm"
            c="inherit"
            underline="always"
          >
            {[
              t(`labels.eventType.${type}`),
              locationName ?? (gps && formatPosition(gps)),
              formatTimestamp(occurredAt),
              authorName,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Anchor>
        ))}
      </Stack>
    </Alert>
  );
}
