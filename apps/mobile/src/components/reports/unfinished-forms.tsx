import { getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { getReportTitle } from '@field-reporting/domain/reports/report-summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSnapshots } from '../../database/local/form-snapshots';
import { useLocale } from '../../i18n/use-locale';
import { discardChanges } from '../../services/reports/drafts';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Column } from '../../ui/layout';
import { UnfinishedBanner } from '../unfinished-banner';
import { useReportActions } from './use-report-actions';

/** Offers to continue or discard each form that was open when the app last ended. */
export function UnfinishedForms(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();
  const { editReport } = useReportActions();
  const snapshots = useProjectQuery(['form-snapshots'], listSnapshots) ?? [];

  if (snapshots.length === 0) return null;
  return (
    <Column gap="sm">
      {snapshots.map((snapshot) => (
        <UnfinishedBanner
          key={snapshot.id}
          typeLabel={getReportTypeLabel(snapshot, locale)}
          message={getReportTitle(snapshot, {}) || t('forms.unfinishedMessage')}
          discardMessage={t('forms.discardMessage')}
          onContinue={() => editReport(snapshot)}
          discardInput={() => discardChanges(session, snapshot.id)}
        />
      ))}
    </Column>
  );
}
