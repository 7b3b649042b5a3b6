import { hasUnfinishedActions } from '@field-reporting/domain/follow-up/follow-up';
import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryActions } from '../../components/follow-up/use-entry-actions';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChangeButtons } from './change-buttons';
import { useActor } from './use-actor';

/** The status changes that the user may make to the report. */
export function ReportDecisions({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const actor = useActor();
  const { changeReport } = useEntryActions();
  const { revision } = report;
  const changes = [
    { type: 'approve', revision },
    { type: 'start' },
    { type: 'close', revision, note: '' },
    { type: 'reopen', note: '' },
    { type: 'return', revision, reason: '' },
  ] as const;
  const offeredChanges = changes.filter(({ type }) => canChangeReport(actor, report, type));
  if (offeredChanges.length === 0) return null;

  return (
    <Column gap="sm">
      {hasUnfinishedActions(report.followUp) && (
        <Text variant="caption" color="textSecondary">
          {t('followUp.closeHint')}
        </Text>
      )}
      <ChangeButtons changes={offeredChanges} onPress={(change) => changeReport(report, change)} />
    </Column>
  );
}
