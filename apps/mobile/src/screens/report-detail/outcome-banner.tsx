import { findStatusReason } from '@field-reporting/domain/follow-up/follow-up';
import { canSubmitReport } from '@field-reporting/domain/permissions';
import type { Report } from '@field-reporting/domain/reports/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportActions } from '../../components/reports/use-report-actions';
import type { StoredReport } from '../../database/stored-reports';
import { createCorrection, downloadAttachments, findCorrection } from '../../services/follow-up/corrections';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useExclusiveAction } from '../../state/use-exclusive-action';
import { useProjectQuery } from '../../state/use-project-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

function CorrectButton({ report, draft }: { report: Report; draft: StoredReport | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { timezone } = useProject();
  const { dialogs } = useAdapters();
  const { editReport } = useReportActions();
  const { isRunning, runAction } = useExclusiveAction();

  async function confirmMissingFiles(count: number): Promise<boolean> {
    const choice = await dialogs.showDialog({
      title: t('followUp.missingFilesTitle', { count }),
      message: t('followUp.missingFilesMessage'),
      choices: [{ value: 'continue', label: t('followUp.continueWithout') }],
      cancelLabel: t('common.cancel'),
    });
    return choice === 'continue';
  }

  async function startCorrection(): Promise<void> {
    const attachments = await downloadAttachments(session, report);
    // The user may have left during a slow download.
    if (!navigation.isFocused()) return;
    const missingCount = report.attachments.length - attachments.length;
    if (missingCount > 0 && !(await confirmMissingFiles(missingCount))) return;
    editReport(await createCorrection(session, report, { attachments, timezone }));
  }

  return (
    <Button
      icon="pencil-outline"
      label={t(draft ? 'followUp.continueCorrection' : 'followUp.correct')}
      isBusy={isRunning}
      onPress={() => (draft ? editReport(draft) : runAction(startCorrection))}
      style={{ flexGrow: 1 }}
    />
  );
}

/** Says why a report was returned or voided, or that it was replaced, and links to its correction. */
export function OutcomeBanner({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const { role } = useProject();
  const { openReport } = useReportActions();
  const correction = useProjectQuery(['correction', report.id, report.replacedByReportId], () =>
    findCorrection(session, report),
  );
  const reason = findStatusReason(report.followUp) ?? undefined;

  function renderButton(): ReactElement | null {
    if (correction === undefined) return null;
    if (correction && correction.state !== 'draft')
      return (
        <Button label={t('followUp.openCorrection')} onPress={() => openReport(correction)} style={{ flexGrow: 1 }} />
      );
    const canCorrect = report.authorId === session.user.id && canSubmitReport(role, report.type);
    return canCorrect && report.status === 'returned' ? <CorrectButton report={report} draft={correction} /> : null;
  }

  switch (report.status) {
    case 'returned':
      return (
        <Banner tone="warning" icon="undo-variant" title={t('followUpLabels.entry.return')} message={reason}>
          {renderButton()}
        </Banner>
      );
    case 'replaced':
      return (
        <Banner tone="textSecondary" icon="swap-horizontal" title={t('followUp.replaced')}>
          {renderButton()}
        </Banner>
      );
    case 'voided':
      return <Banner tone="textSecondary" icon="cancel" title={t('followUpLabels.entry.void')} message={reason} />;
    default:
      return null;
  }
}
