import { type CryptoKey, errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error';
import { UNAUTHENTICATED } from './errors';

const LIFETIME_BY_AUDIENCE = { access: '15 minutes', refresh: '180 days', upload: '15 minutes' };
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

/** Given a secret, jose imports it for every token, which costs as much as the signature. */
const keyBySecret = new Map<string, CryptoKey>();

async function loadKey(jwtSecret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keyBySecret.get(jwtSecret) ??
    (await crypto.subtle.importKey('raw', Buffer.from(jwtSecret), algorithm, false, ['sign', 'verify']));
  keyBySecret.set(jwtSecret, key);
  return key;
}

export async function signToken(jwtSecret: string, audience: Audience, claims: TokenClaims): Promise<string> {
  return new SignJWT({ org_id: claims.orgId, sid: claims.sessionId, attachment_id: claims.attachmentId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setAudience(audience)
    .setIssuedAt()
    .setExpirationTime(LIFETIME_BY_AUDIENCE[audience])
    .sign(await loadKey(jwtSecret));
}

export async function verifyToken(jwtSecret: string, audience: Audience, token: string): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify<TokenPayload>(token, await loadKey(jwtSecret), {
      audience,
      algorithms: ['HS256'],
    });
    return { userId: payload.sub, orgId: payload.org_id, sessionId: payload.sid, attachmentId: payload.attachment_id };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(UNAUTHENTICATED, `The ${audience} token is invalid: ${error.code}`);
  }
}
