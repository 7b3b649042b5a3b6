import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { getChangeText, type PhoneChange } from '@field-reporting/domain/follow-up/phone-change';
import type { Report } from '@field-reporting/domain/reports/report';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listOwnActions } from '../../database/follow-up-lists';
import { findLocalEntry } from '../../database/local/local-entries';
import type { EntryInput } from '../../database/user-database';
import { beginEntryEdit, deleteEntry, findStartedEntry, submitEntries } from '../../services/follow-up/entries';
import { buildActionEntry, buildReportEntry } from '../../services/follow-up/entry-inputs';
import { useAdapters, useSession } from '../../state/contexts';
import { useDialogs } from '../../state/use-dialogs';
import { useExclusiveAction } from '../../state/use-exclusive-action';

interface EntryActions {
  /** Opens the form for a change that takes text, and queues any other at once. So does `changeAction`. */
  changeReport: (report: Report, change: PhoneChange) => void;
  changeAction: (action: CorrectiveAction, change: PhoneChange) => void;
  /** Opens the action or report that the entry is about. */
  openEntry: (entryId: string) => void;
  retryEntry: (entryId: string) => void;
  editEntry: (entryId: string) => void;
  /** Asks for confirmation first. */
  deleteEntry: (entryId: string) => void;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { createUuid, playHaptic } = useAdapters();
  const { confirmDestructiveAction } = useDialogs();
  const { runAction } = useExclusiveAction();

  async function startEntry(input: EntryInput): Promise<void> {
    if (getChangeText(input.change) === null) {
      await submitEntries(session, [input]);
      playHaptic('success');
    } else {
      navigation.navigate('EntryForm', { input: (await findStartedEntry(session, input)) ?? input });
    }
  }

  async function openEntry(entryId: string): Promise<void> {
    const entry = await findLocalEntry(session.database, entryId);
    if (!entry) return;
    const { projectId, reportId, change } = entry;
    const ownActions = await listOwnActions(session.database, projectId);
    // An action's owner may not be allowed to read its report.
    if (change.type === 'complete_action' && ownActions.some(({ id }) => id === change.actionId))
      navigation.navigate('Action', { actionId: change.actionId });
    else navigation.navigate('ReportDetail', { reportId });
  }

  async function editEntry(entryId: string): Promise<void> {
    navigation.navigate('EntryForm', { input: await beginEntryEdit(session, entryId) });
  }

  async function confirmAndDelete(entryId: string): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('followUp.deleteTitle'),
      message: t('reports.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteEntry(session, entryId);
  }

  return {
    changeReport: (report, change) => runAction(() => startEntry(buildReportEntry(createUuid(), report, change))),
    changeAction: (action, change) => runAction(() => startEntry(buildActionEntry(createUuid(), action, change))),
    openEntry: (entryId) => runAction(() => openEntry(entryId)),
    retryEntry: (entryId) => runAction(() => session.uploadQueue.retryItems([entryId])),
    editEntry: (entryId) => runAction(() => editEntry(entryId)),
    deleteEntry: (entryId) => runAction(() => confirmAndDelete(entryId)),
  };
}
