import { getChangeText, isPhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import { useEntryActions } from '../../components/follow-up/use-entry-actions';
import { useUnsyncedEntries } from '../../components/follow-up/use-unsynced-entries';
import { useReportActions } from '../../components/reports/use-report-actions';
import type { QueueItem } from '../../database/local/queue-items';

interface QueueItemActions {
  openItem: () => void;
  retryItem: () => void;
  /** Null for an entry without text, such as an approval. */
  editItem: (() => void) | null;
  deleteItem: () => void;
}

export function useQueueItemActions({ id, type, state }: QueueItem): QueueItemActions {
  const { openReport, retryReport, editReport, deleteReport } = useReportActions();
  const { openEntry, retryEntry, editEntry, deleteEntry } = useEntryActions();
  const entry = useUnsyncedEntries().find((candidate) => candidate.id === id);

  if (isPhoneChangeType(type)) {
    return {
      openItem: () => openEntry(id),
      retryItem: () => retryEntry(id),
      editItem: entry && getChangeText(entry.change) !== null ? () => editEntry(id) : null,
      deleteItem: () => deleteEntry(id),
    };
  }
  return {
    openItem: () => openReport({ id, type, state }),
    retryItem: () => retryReport({ id, type }),
    editItem: () => editReport({ id, type }),
    deleteItem: () => deleteReport({ id, type }),
  };
}
