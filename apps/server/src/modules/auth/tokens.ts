import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error';
import { UNAUTHENTICATED } from './errors';

const LIFETIME_BY_AUDIENCE = { access: '15 minutes', refresh: '180 days', upload: '15 minutes' };
const MAX_CACHED_TOKEN_COUNT = 5000;

type Audience = keyof typeof LIFETIME_BY_AUDIENCE;

export interface SessionClaims {
  userId: string;
  orgId: string;
  sessionId: string;
}

interface TokenClaims extends SessionClaims {
  /** The one attachment that an upload token may write. */
  attachmentId?: string;
}

interface TokenPayload {
  sub: string;
  org_id: string;
  sid: string;
  attachment_id?: string;
}

export function signToken(jwtSecret: string, audience: Audience, claims: TokenClaims): Promise<string> {
  return new SignJWT({ org_id: claims.orgId, sid: claims.sessionId, attachment_id: claims.attachmentId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setAudience(audience)
    .setIssuedAt()
    .setExpirationTime(LIFETIME_BY_AUDIENCE[audience])
    .sign(Buffer.from(jwtSecret));
}

export async function verifyToken(jwtSecret: string, audience: Audience, token: string): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify<TokenPayload>(token, Buffer.from(jwtSecret), {
      audience,
      algorithms: ['HS256'],
    });
    return { userId: payload.sub, orgId: payload.org_id, sessionId: payload.sid, attachmentId: payload.attachment_id };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(UNAUTHENTICATED, `The ${audience} token is invalid: ${error.code}`);
  }
}

/**
 * Returns a function that verifies access tokens, and remembers each valid one until it expires. A
 * signature check waits its turn in the thread pool, behind the disk writes of uploads.
 */
export function createAccessTokenVerifier(jwtSecret: string): (token: string) => Promise<SessionClaims> {
  const cache = new Map<string, { claims: SessionClaims; expiresAtMs: number }>();
  return async (token) => {
    const cached = cache.get(token);
    if (cached && Date.now() < cached.expiresAtMs) return cached.claims;

    const claims = await verifyToken(jwtSecret, 'access', token);
    const { exp = 0 } = decodeJwt(token);
    if (cache.size >= MAX_CACHED_TOKEN_COUNT) cache.clear();
    cache.set(token, { claims, expiresAtMs: exp * 1000 });
    return claims;
  };
}
