import type { ConsoleSession } from '@field-reporting/domain/admin/console-session';
import { queryOptions } from '@tanstack/react-query';
import { fetchResponse, isUnauthenticated } from './http';
import { queryClient } from './query-client';

const SESSION_KEY = 'session';

/** Keeps one user's cached data from being shown to the next, who may have signed in from another tab. */
function removeOtherUsersData(session: ConsoleSession | null): void {
  if (getSession()?.user.id === session?.user.id) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

async function fetchSession(): Promise<ConsoleSession | null> {
  try {
    const response = await fetchResponse('POST', '/auth/console/refresh');
    return (await response.json()) as ConsoleSession;
  } catch (error) {
    if (isUnauthenticated(error)) return null;
    throw error;
  }
}

/** Holds the access token, in memory only. Its data is null while nobody is signed in. */
export const sessionQuery = queryOptions({
  queryKey: [SESSION_KEY],
  queryFn: async () => {
    const session = await fetchSession();
    removeOtherUsersData(session);
    return session;
  },
});

export function getSession(): ConsoleSession | null {
  return queryClient.getQueryData<ConsoleSession | null>([SESSION_KEY]) ?? null;
}

function setSession(session: ConsoleSession | null): void {
  removeOtherUsersData(session);
  queryClient.setQueryData(sessionQuery.queryKey, session);
}

/** Concurrent calls share one request. */
export function refreshSession(): Promise<ConsoleSession | null> {
  return queryClient.fetchQuery({ ...sessionQuery, staleTime: 0 });
}

export async function requestSignInCode(email: string): Promise<void> {
  await fetchResponse('POST', '/auth/codes', { email });
}

export async function signIn(credentials: { email: string; code: string }): Promise<void> {
  const response = await fetchResponse('POST', '/auth/console/tokens', credentials);
  setSession((await response.json()) as ConsoleSession);
}

export async function signOut(): Promise<void> {
  try {
    await fetchResponse('POST', '/auth/console/sign-out');
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
  }
  setSession(null);
}
