import { getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { getReportTitle } from '@field-reporting/domain/reports/report-summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSnapshots } from '../database/form-snapshots';
import { useLocale } from '../i18n/use-locale';
import { discardChanges } from '../services/reports/drafts';
import { useAdapters, useSession } from '../state/contexts';
import { useActionRunner } from '../state/use-action-runner';
import { useProjectQuery } from '../state/use-project-query';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { useReportActions } from './use-report-actions';

/** Offers to continue or discard each form that was open when the app last ended. */
export function UnfinishedForms(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();
  const { dialogs } = useAdapters();
  const runAction = useActionRunner();
  const { editReport } = useReportActions();
  const snapshots = useProjectQuery(['form-snapshots'], listSnapshots) ?? [];

  async function confirmAndDiscard(reportId: string): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      choices: [{ value: 'discard', label: t('forms.discard'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });
    if (choice === 'discard') await discardChanges(session, reportId);
  }

  if (snapshots.length === 0) return null;
  return (
    <Column gap="sm">
      {snapshots.map((snapshot) => (
        <Banner
          key={snapshot.id}
          tone="primary"
          icon="file-restore-outline"
          title={t('forms.unfinished', { type: getReportTypeLabel(snapshot, locale) })}
          message={getReportTitle(snapshot, {}) || t('forms.unfinishedMessage')}
        >
          <Button label={t('forms.continue')} icon="pencil-outline" onPress={() => editReport(snapshot)} />
          <Button
            variant="plain"
            label={t('forms.discard')}
            onPress={() => runAction(() => confirmAndDiscard(snapshot.id))}
          />
        </Banner>
      ))}
    </Column>
  );
}
