import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { Alert } from '@field-reporting/domain/follow-up/alert';
import { canReadAllEvents } from '@field-reporting/domain/permissions';
import { formatPosition } from '@field-reporting/domain/reports/qhsse-event';
import { Button, Group, Text } from '@mantine/core';
import { IconLock, IconPhone, IconUrgent } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { Page } from '../../components/page';
import { ActionList } from '../follow-up/action-list';
import type { UnreadableReport } from '../queries';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { Notice } from './report-notices';
import { FieldList } from './report-rows';

function AlertDetails({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const canReadEvents = canReadAllEvents(useActor().role);
  const rows = [
    { key: 'type', label: t('labels.field.type'), value: t(`labels.eventType.${alert.type}`) },
    { key: 'occurredAt', label: t('labels.field.occurredAt'), value: formatTimestamp(alert.occurredAt) },
    { key: 'location', label: t('labels.field.location'), value: alert.locationName ?? '' },
    { key: 'gps', label: t('labels.field.gps'), value: alert.gps ? formatPosition(alert.gps) : '' },
    { key: 'author', label: t('report.reportedBy'), value: alert.authorName ?? '' },
    { key: 'receivedAt', label: t('report.alertReceived'), value: formatTimestamp(alert.receivedAt) },
  ];
  return (
    <>
      {alert.hasReport && !canReadEvents ? (
        <Notice icon={<IconLock />} title={t('report.withQhsse')}>
          {t('report.eventPrivate')}
        </Notice>
      ) : (
        <Notice color="red" icon={<IconUrgent />} title={t('followUp.detailsOnTheWay')}>
          {t('report.onTheWayHint')} {t(canReadEvents ? 'report.opensOnArrival' : 'report.eventPrivate')}
        </Notice>
      )}
      <Section title={t('report.alert')}>
        <FieldList rows={rows.filter((row) => row.value)} />
      </Section>
    </>
  );
}

function EmergencyContact(): ReactNode {
  const { t } = useTranslation();
  const { emergencyContactName, emergencyContactPhone } = useProject();
  if (!emergencyContactPhone) return null;
  return (
    <Section title={t('projects.emergencyContact')}>
      <Group justify="space-between">
        {emergencyContactName && <Text>{emergencyContactName}</Text>}
        <Button
          component="a"
          href={`tel:${emergencyContactPhone}`}
          variant="default"
          leftSection={<IconPhone size={18} />}
        >
          {emergencyContactPhone}
        </Button>
      </Group>
    </Section>
  );
}

function OwnActions({ title, actions }: { title: string; actions: CorrectiveAction[] }): ReactNode {
  if (actions.length === 0) return null;
  return (
    <Section title={title}>
      <ActionList actions={actions} />
    </Section>
  );
}

/** Where a mail's link leads when its report has not arrived, or the recipient may not read it. */
export function UnreadableReportView({
  reportId,
  alert,
  ownActions,
}: UnreadableReport & { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const actions = ownActions.filter((action) => action.reportId === reportId);
  const reportNumber = actions[0]?.reportNumber;

  if (alert) {
    return (
      <Page title={t('report.seriousEvent')}>
        <AlertDetails alert={alert} />
        <OwnActions title={t('report.assignedToYou')} actions={actions} />
        <EmergencyContact />
      </Page>
    );
  }
  if (reportNumber) {
    return (
      <Page title={t('report.actionsFor', { reportNumber })} description={t('report.actionsOnlyHint')}>
        <OwnActions title={t('report.assignedToYou')} actions={actions} />
      </Page>
    );
  }
  // An action moves to the report that replaces its own, so an older mail names a report that no longer has it.
  return (
    <Page title={t('report.unavailable')} description={t('report.unavailableHint')}>
      <OwnActions title={t('report.yourOpenActions')} actions={ownActions.filter(({ status }) => status === 'open')} />
    </Page>
  );
}
