import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { describeInjury } from '@field-reporting/domain/follow-up/describe-entry';
import { canChangeAction } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/follow-up/action-card';
import { useEntryActions } from '../../components/follow-up/use-entry-actions';
import { useLocale } from '../../i18n/use-locale';
import { Card } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ChangeButtons } from './change-buttons';
import { ReportDecisions } from './report-decisions';
import { useActor } from './use-actor';

function ActionDecisions({ action }: { action: CorrectiveAction }): ReactElement {
  const actor = useActor();
  const { changeAction } = useEntryActions();
  const { id: actionId, completion } = action;
  const changes = completion
    ? ([
        { type: 'verify_action', actionId, completionId: completion.id },
        { type: 'reject_action', actionId, completionId: completion.id, reason: '' },
      ] as const)
    : ([{ type: 'complete_action', actionId, note: '' }] as const);
  return (
    <ChangeButtons
      changes={changes.filter(({ type }) => canChangeAction(actor, action, type))}
      onPress={(change) => changeAction(action, change)}
    />
  );
}

function Finding({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

interface Props {
  report: Report;
  /** A further decision would wait behind the failed entry, so none is offered. */
  hasFailedEntry: boolean;
}

/** What the investigation found, the corrective actions, and the decisions that the user may make. */
export function ReportFollowUp({ report, hasFailedEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { injuries, rootCause, actions } = report.followUp;
  return (
    <>
      {injuries && (
        <Finding
          title={t('followUpLabels.field.injuries')}
          text={
            injuries.map((injury) => describeInjury(injury, locale)).join('\n') || t('followUpLabels.nobodyInjured')
          }
        />
      )}
      {rootCause !== null && <Finding title={t('followUpLabels.field.rootCause')} text={rootCause} />}
      {actions.length > 0 && (
        <Section title={t('followUpLabels.field.actions')}>
          {actions.map((action) => (
            <ActionCard key={action.id} action={action}>
              {!hasFailedEntry && <ActionDecisions action={action} />}
            </ActionCard>
          ))}
        </Section>
      )}
      {!hasFailedEntry && <ReportDecisions report={report} />}
    </>
  );
}
