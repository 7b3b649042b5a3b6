import { listUnsyncedEntries, type UnsyncedEntry } from '../../database/local/local-entries';
import { useProjectQuery } from '../../state/use-project-query';

/** The user's follow-up entries that the project's synced rows may not show yet. */
export function useUnsyncedEntries(): UnsyncedEntry[] {
  return useProjectQuery(['unsynced-entries'], listUnsyncedEntries) ?? [];
}
