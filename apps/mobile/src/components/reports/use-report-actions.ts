import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteReport, returnToDraft } from '../../services/reports/drafts';
import { useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useDialogs } from '../../state/use-dialogs';
import { FORM_ROUTE_BY_TYPE } from './form-routes';
import { useReportSharing } from './use-report-sharing';

/** A stored report and a queue item both fit. */
interface ReportKey {
  id: string;
  type: ReportType;
}

interface ReportActions {
  /** Opens a draft in its form, and any other report read-only. */
  openReport: (report: ReportKey & { state: string }) => void;
  /** Opens the form. A failed report becomes a draft again. */
  editReport: (report: ReportKey) => void;
  retryReport: (report: ReportKey) => void;
  /** Asks for confirmation first. */
  deleteReport: (report: ReportKey, onDeleted?: () => void) => void;
  /** Shares the fields as text, then each file that is on this phone. */
  shareReport: (report: ReportKey) => void;
}

export function useReportActions(): ReportActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const session = useSession();
  const { confirmDestructiveAction } = useDialogs();
  const runAction = useActionRunner();
  const shareReport = useReportSharing();

  function openReport({ id, type, state }: ReportKey & { state: string }): void {
    const routeName = state === 'draft' ? FORM_ROUTE_BY_TYPE[type] : 'ReportDetail';
    // `navigate` would reuse an open screen of the same kind. The focus check ignores a double tap.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(routeName, { reportId: id }));
  }

  async function editReport({ id, type }: ReportKey): Promise<void> {
    await returnToDraft(session, id);
    // Submit opens the detail again, so going back must not find it a second time.
    if (route.name === 'ReportDetail')
      navigation.dispatch(StackActions.replace(FORM_ROUTE_BY_TYPE[type], { reportId: id }));
    else navigation.navigate(FORM_ROUTE_BY_TYPE[type], { reportId: id });
  }

  async function confirmAndDelete({ id }: ReportKey, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('reports.deleteTitle'),
      message: t('reports.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteReport(session, id);
    onDeleted?.();
  }

  return {
    openReport,
    editReport: (report) => runAction(() => editReport(report)),
    retryReport: ({ id }) => runAction(() => session.uploadQueue.retryItems([id])),
    deleteReport: (report, onDeleted) => runAction(() => confirmAndDelete(report, onDeleted)),
    shareReport: ({ id }) => shareReport(id),
  };
}
