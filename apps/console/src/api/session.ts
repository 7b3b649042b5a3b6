import type { ConsoleSession } from '@field-reporting/domain/admin/console-session';
import { queryOptions } from '@tanstack/react-query';
import { fetchResponse, isUnauthenticated } from './http';
import { queryClient } from './query-client';

const SESSION_KEY = 'session';

export interface Session extends ConsoleSession {
  /** The server has refused it. Its pages stay mounted, so that signing in again loses no typed text. */
  hasEnded?: boolean;
}

/** Keeps one user's cached data from being shown to the next, who may have signed in from another tab. */
function removeOtherUsersData(session: Session | null): void {
  if (getSession()?.user.id === session?.user.id) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

async function fetchSession(): Promise<Session | null> {
  try {
    const response = await fetchResponse('POST', '/auth/console/refresh');
    return (await response.json()) as ConsoleSession;
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    const previousSession = getSession();
    return previousSession && { ...previousSession, hasEnded: true };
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

export function getSession(): Session | null {
  return queryClient.getQueryData<Session | null>([SESSION_KEY]) ?? null;
}

function setSession(session: Session | null): void {
  removeOtherUsersData(session);
  queryClient.setQueryData(sessionQuery.queryKey, session);
}

function waitForSignIn(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(() => {
      if (getSession()?.hasEnded) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Concurrent calls share one request. If the session has ended, returns the next one, which may be another user's. */
export async function renewSession(): Promise<Session | null> {
  const session = await queryClient.fetchQuery({ ...sessionQuery, staleTime: 0 });
  if (session?.hasEnded) await waitForSignIn();
  return getSession();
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
