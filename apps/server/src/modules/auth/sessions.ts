import type { TokensResponse, User } from '@field-reporting/domain/auth';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../dependencies';
import type { Database } from '../../database/database';
import type { Caller } from './caller';
import { UNAUTHENTICATED } from './errors';
import { findCaller, insertSession, recordSessionUse, revokeSession } from './session-repository';
import { type SessionClaims, signToken, verifyToken } from './tokens';

export async function requireActiveSession(database: Database, claims: SessionClaims): Promise<Caller> {
  const caller = await findCaller(database, claims);
  if (!caller) throw new ApiError(UNAUTHENTICATED, `Session ${claims.sessionId} has ended`);
  return caller;
}

export async function startSession({ database, jwtSecret }: Dependencies, user: User): Promise<TokensResponse> {
  const claims = { userId: user.id, orgId: user.orgId, sessionId: await insertSession(database, user.id) };
  return {
    accessToken: await signToken(jwtSecret, 'access', claims),
    refreshToken: await signToken(jwtSecret, 'refresh', claims),
    user,
  };
}

/** Returns a new access token. The refresh token does not rotate, so a lost response signs nobody out. */
export async function refreshSession({ database, jwtSecret }: Dependencies, refreshToken: string): Promise<string> {
  const claims = await verifyToken(jwtSecret, 'refresh', refreshToken);
  await requireActiveSession(database, claims);
  await recordSessionUse(database, claims.sessionId);
  return signToken(jwtSecret, 'access', claims);
}

export async function endSession({ database, jwtSecret }: Dependencies, refreshToken: string): Promise<void> {
  const { sessionId } = await verifyToken(jwtSecret, 'refresh', refreshToken);
  await revokeSession(database, sessionId);
}
