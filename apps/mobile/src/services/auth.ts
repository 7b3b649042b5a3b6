import { CodeResponseSchema, TokensResponseSchema } from '@field-reporting/domain/auth';
import * as v from 'valibot';
import { ApiError, NetworkError } from '../api/errors';
import type { HttpClient } from '../api/http-client';
import { createTokenStore } from '../api/token-store';
import { type DeviceDatabase, findSignedInUser, recordSignIn, recordSignOut } from '../database/device-database';
import { listUnsentItems } from '../database/queue-items';
import type { ServiceAdapters } from '../platform/service-adapters';
import { createObservable, type Observable } from './observable';
import { openUserSession, type UserSession } from './user-session';

export interface Auth {
  session: Observable<UserSession | null>;
  requestCode: (email: string) => Promise<{ expiresInSeconds: number }>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Keeps the user's unsent work on the phone for their next sign-in. */
  signOut: () => Promise<void>;
}

/** Restores the last session from the phone alone, without the network or the keychain. */
export async function createAuth(
  adapters: ServiceAdapters,
  http: HttpClient,
  deviceDatabase: DeviceDatabase,
): Promise<Auth> {
  const storedUser = await findSignedInUser(deviceDatabase);
  const session = createObservable(storedUser && (await openUserSession(adapters, http, storedUser)));

  async function revokeServerSession(refreshToken: string): Promise<void> {
    try {
      await http.requestJson({
        method: 'POST',
        path: '/auth/sign-out',
        body: { refreshToken },
        responseSchema: v.unknown(),
      });
    } catch (error) {
      // Offline, the server's session just expires: the phone no longer has its tokens.
      if (!(error instanceof NetworkError || error instanceof ApiError)) adapters.logError(error);
    }
  }

  async function signOut(): Promise<void> {
    const current = session.getValue();
    if (!current) return;
    const tokenStore = createTokenStore(adapters.secureStore, current.user.id);
    const tokens = await tokenStore.loadTokens();
    await recordSignOut(deviceDatabase, current.user.id, (await listUnsentItems(current.database)).length);
    session.setValue(null);
    await current.close();
    await tokenStore.deleteTokens();
    if (tokens) void revokeServerSession(tokens.refreshToken);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { user, ...tokens } = await http.requestJson({
      method: 'POST',
      path: '/auth/tokens',
      body: { email, code },
      responseSchema: TokensResponseSchema,
    });
    if (session.getValue()?.user.id !== user.id) await signOut();
    await createTokenStore(adapters.secureStore, user.id).saveTokens(tokens);
    await recordSignIn(deviceDatabase, user);

    const pausedSession = session.getValue();
    if (pausedSession) {
      pausedSession.needsSignIn.setValue(false);
      void pausedSession.sendAndSync();
    } else {
      session.setValue(await openUserSession(adapters, http, user));
    }
  }

  return {
    session,
    requestCode: (email) =>
      http.requestJson({ method: 'POST', path: '/auth/codes', body: { email }, responseSchema: CodeResponseSchema }),
    signIn,
    signOut,
  };
}
