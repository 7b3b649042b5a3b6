import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Database } from '../database/user-database';
import { useProject, useSession } from './contexts';
import { LOCAL_QUERY_KEY } from './local-query-key';

/**
 * Reads the current project's data from SQLite, and again after every write. `key` names the query
 * and lists its other inputs. Until the first read ends, it returns undefined or, with
 * `keepsPreviousResult`, the result of the previous `key`.
 */
export function useProjectQuery<Result>(
  key: unknown[],
  loadResult: (database: Database, projectId: string) => Promise<Result>,
  { keepsPreviousResult = false } = {},
): Result | undefined {
  const { database } = useSession();
  const project = useProject();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, project.id, ...key],
    queryFn: () => loadResult(database, project.id),
    // A hidden screen stays mounted. It reads again when it is shown, and not at each write meanwhile.
    enabled: useIsFocused(),
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}
