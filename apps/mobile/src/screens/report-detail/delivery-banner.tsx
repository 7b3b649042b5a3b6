import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportActions } from '../../components/reports/use-report-actions';
import { RecoveryButtons } from '../../components/upload-queue/recovery-buttons';
import { useQueueErrorText } from '../../components/upload-queue/use-queue-error-text';
import type { StoredReport } from '../../database/stored-reports';
import { unsentItemsAtom } from '../../state/atoms';
import { useSession } from '../../state/contexts';
import { useObservable } from '../../state/use-observable';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';

/** Says where the user's own report is now, and what they can do if it has not been sent. */
export function DeliveryBanner({ report, onDeleted }: { report: StoredReport; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const needsSignIn = useObservable(session.needsSignIn);
  const progress = useObservable(session.uploadQueue.progress);
  const queueItem = useAtomValue(unsentItemsAtom).find(({ id }) => id === report.id);
  const getErrorText = useQueueErrorText();
  const { deleteReport, editReport, retryReport } = useReportActions();
  const reason = queueItem?.lastError ? getErrorText(queueItem.lastError) : undefined;

  if (report.state === 'sent') {
    const title = t('reports.sentAs', { reportNumber: report.reportNumber });
    return <Banner tone="success" icon="check-circle" title={title} />;
  }
  if (report.state !== 'queued') {
    return (
      <Banner tone="danger" icon="alert-circle" title={t('reports.notSent')} message={reason}>
        <RecoveryButtons
          onRetry={report.state === 'failed' ? () => retryReport(report) : null}
          onEdit={() => editReport(report)}
          onDelete={() => deleteReport(report, onDeleted)}
        />
      </Banner>
    );
  }
  if (queueItem?.state === 'uploading') {
    return (
      <Banner tone="primary" icon="cloud-upload-outline" title={t('reports.sending')}>
        {progress?.itemId === report.id && (
          <Column isFlexible>
            <ProgressBar label={t('uploads.sending')} fraction={progress.sentBytes / progress.totalBytes} />
          </Column>
        )}
      </Banner>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cellphone-check"
      title={t(needsSignIn ? 'reports.savedUntilSignIn' : 'reports.savedOnPhone')}
      message={reason}
    >
      {reason && !needsSignIn ? <RecoveryButtons onRetry={() => retryReport(report)} /> : null}
    </Banner>
  );
}
