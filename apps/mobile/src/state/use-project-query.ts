import { useQuery } from '@tanstack/react-query';
import type { Database } from '../database/user-database';
import { useProject, useSession } from './contexts';

/** Queries whose key starts with this are read again after every write. */
export const LOCAL_QUERY_KEY = 'local';

/**
 * Reads the current project's data from SQLite, and again after every write. `key` names the query
 * and lists its other inputs. Returns undefined until the first read ends.
 */
export function useProjectQuery<Result>(
  key: unknown[],
  loadResult: (database: Database, projectId: string) => Promise<Result>,
): Result | undefined {
  const { database } = useSession();
  const project = useProject();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, project.id, ...key],
    queryFn: () => loadResult(database, project.id),
    throwOnError: true,
  }).data;
}
