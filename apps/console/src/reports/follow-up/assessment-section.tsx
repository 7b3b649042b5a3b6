import { describeInjury } from '@field-reporting/domain/follow-up/describe-entry';
import { getEventType } from '@field-reporting/domain/follow-up/follow-up';
import { canChangeReport, canReadInjuries } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import { Divider, Group, Stack, Switch, Text } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { UserText } from '../user-text';
import { DialogButton, isFirstClick } from './change-buttons';
import { EMPTY_INJURY } from './change-draft';
import { useImmediateChange } from './use-record-change';

interface EventProps {
  event: Extract<Report, { type: 'qhsse_event' }>;
}

function AssessmentRow({
  label,
  control,
  children,
}: {
  label: string;
  control: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <div>
      <Group justify="space-between" gap={4} mih={30}>
        <Text size="sm" c="dimmed">
          {label}
        </Text>
        {control}
      </Group>
      {children}
    </div>
  );
}

function EventTypeRow({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const eventType = getEventType(event);
  const canCorrect = canChangeReport(useActor(), event, 'correct_event_type');
  return (
    <AssessmentRow
      label={t('labels.field.type')}
      control={
        canCorrect && <DialogButton size="xs" reportId={event.id} draft={{ type: 'correct_event_type', eventType }} />
      }
    >
      <Text size="sm" fw={600}>
        {t(`labels.eventType.${eventType}`)}
      </Text>
      {eventType !== event.content.type && (
        <Text size="sm" c="dimmed">
          {t('report.reportedAs', { type: t(`labels.eventType.${event.content.type}`) })}
        </Text>
      )}
    </AssessmentRow>
  );
}

function HighPotentialRow({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useImmediateChange(event.id);
  const canFlag = canChangeReport(useActor(), event, 'set_high_potential');
  const { isHighPotential } = event.followUp;
  const label = t('followUp.field.highPotential');

  function toggleFlag(click: MouseEvent): void {
    if (mutation.isPending || !isFirstClick(click)) return;
    mutation.mutate({ type: 'set_high_potential', isHighPotential: !isHighPotential });
  }

  return (
    <AssessmentRow
      label={label}
      control={
        canFlag && <Switch size="md" color="red" aria-label={label} checked={isHighPotential} onClick={toggleFlag} />
      }
    >
      <Text size="sm" fw={600}>
        {t(isHighPotential ? 'report.highPotentialYes' : 'labels.no')}
      </Text>
    </AssessmentRow>
  );
}

function InjuriesRow({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const canClassify = canChangeReport(useActor(), event, 'classify_injuries');
  const { injuries } = event.followUp;
  const initialInjuries = injuries ?? (event.content.injury ? [EMPTY_INJURY] : []);

  function describeInjuries(): string {
    if (!injuries) return t(event.content.injury ? 'report.notClassified' : 'report.noInjuryReported');
    return injuries.map((injury) => describeInjury(injury, locale)).join('\n') || t('followUp.nobodyInjured');
  }

  return (
    <AssessmentRow
      label={t('report.injuries')}
      control={
        canClassify && (
          <DialogButton
            size="xs"
            reportId={event.id}
            draft={{ type: 'classify_injuries', injuries: initialInjuries }}
          />
        )
      }
    >
      <UserText size="sm" fw={600}>
        {describeInjuries()}
      </UserText>
    </AssessmentRow>
  );
}

export function AssessmentSection({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  return (
    <Section title={t('report.assessment')}>
      <Stack gap="sm">
        <EventTypeRow event={event} />
        <Divider />
        <HighPotentialRow event={event} />
        {canReadInjuries(role) && (
          <>
            <Divider />
            <InjuriesRow event={event} />
          </>
        )}
      </Stack>
    </Section>
  );
}
