import { CodeResponseSchema, TokensResponseSchema } from '@field-reporting/domain/auth';
import * as v from 'valibot';
import { isRequestFailure } from '../api/errors';
import { createTokenStore } from '../api/token-store';
import { findSignedInUser, recordSignIn, recordSignOut } from '../database/device-database';
import { listUnsentItems } from '../database/local/queue-items';
import type { DeviceContext } from './device-context';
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
export async function createAuth(device: DeviceContext): Promise<Auth> {
  const { adapters, http, deviceDatabase } = device;
  const storedUser = await findSignedInUser(deviceDatabase);
  const session = createObservable(storedUser && (await openUserSession(device, storedUser)));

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
      if (!isRequestFailure(error)) adapters.logError(error);
    }
  }

  async function discardTokens(userId: string): Promise<void> {
    const tokenStore = createTokenStore(adapters.secureStore, userId);
    const tokens = await tokenStore.loadTokens();
    if (tokens) void revokeServerSession(tokens.refreshToken);
    await tokenStore.deleteTokens();
  }

  async function signOut(): Promise<void> {
    const current = session.getValue();
    if (!current) return;
    await recordSignOut(deviceDatabase, current.user.id, (await listUnsentItems(current.database)).length);
    session.setValue(null);
    await current.close();
    // Signing out and in again is how a user replaces a keychain entry that can no longer be read.
    await discardTokens(current.user.id).catch(adapters.logError);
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
      session.setValue(await openUserSession(device, user));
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
