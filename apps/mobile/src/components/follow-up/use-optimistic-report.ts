import type { Report } from '@field-reporting/domain/reports/report';
import type { UnsyncedEntry } from '../../database/local/local-entries';
import { applyEntriesToReport, type Optimistic, selectReportEntries } from '../../services/follow-up/apply-entries';
import { useUnsyncedEntries } from './use-unsynced-entries';

interface OptimisticReport {
  optimisticReport: Optimistic<Report> | null;
  /** The user's entries that the report's synced history lacks. */
  entries: UnsyncedEntry[];
}

export function useOptimisticReport(synced: Report | null): OptimisticReport {
  const entries = useUnsyncedEntries();
  if (!synced) return { optimisticReport: null, entries: [] };
  return { optimisticReport: applyEntriesToReport(synced, entries), entries: selectReportEntries(synced, entries) };
}
