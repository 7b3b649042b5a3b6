import { describeReport, formatReportRow } from '@field-reporting/domain/reports/describe-report';
import { useTranslation } from 'react-i18next';
import { listAttachments } from '../../database/local/attachments';
import { findStoredReport, type StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useDialogs } from '../../state/use-dialogs';

/** Returns a function that passes a report to the share sheet, which works for one that cannot be sent too. */
export function useReportSharing(): (reportId: string) => void {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();
  const project = useProject();
  const { dialogs, files, logError, sharing } = useAdapters();
  const { showMessage } = useDialogs();

  function formatReportText(report: StoredReport): string {
    return [
      `${t(`labels.reportType.${report.type}`)} · ${report.reportNumber ?? t('reports.notSent')}`,
      `${project.name} · ${report.authorName}`,
      '',
      ...describeReport(report, { locale, timezone: project.timezone }).map(formatReportRow),
    ].join('\n');
  }

  // The share sheet takes one file at a time and does not report a cancellation, so each file is offered first.
  async function shareFiles(attachmentIds: string[]): Promise<void> {
    const attachments = await listAttachments(session.database, attachmentIds);
    for (const [index, attachment] of attachments.entries()) {
      const choice = await dialogs.showDialog({
        title: t('reports.shareFile', { number: index + 1, total: attachments.length }),
        message: attachment.fileName,
        choices: [
          { value: 'skip', label: t('reports.skip') },
          { value: 'share', label: t('reports.share') },
        ],
        cancelLabel: t('common.done'),
      });
      if (choice === null) return;
      if (choice === 'share')
        await sharing.shareFile(files.getUri(attachment.path), attachment.mime, attachment.fileName);
    }
  }

  async function shareReport(reportId: string): Promise<void> {
    try {
      const report = await findStoredReport(session, project.id, reportId);
      if (!report) return;
      await sharing.shareText(formatReportText(report));
      await shareFiles(report.attachmentIds);
    } catch (error) {
      logError(error);
      await showMessage({ title: t('reports.shareFailed') });
    }
  }

  return (reportId) => void shareReport(reportId);
}
