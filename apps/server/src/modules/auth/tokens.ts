import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error';
import { UNAUTHENTICATED } from './errors';

const LIFETIME_BY_AUDIENCE = { access: '15 minutes', refresh: '180 days' };
type Audience = keyof typeof LIFETIME_BY_AUDIENCE;

export interface SessionClaims {
  userId: string;
  orgId: string;
  sessionId: string;
}

export function signToken(jwtSecret: string, audience: Audience, claims: SessionClaims): Promise<string> {
  return new SignJWT({ org_id: claims.orgId, sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setAudience(audience)
    .setIssuedAt()
    .setExpirationTime(LIFETIME_BY_AUDIENCE[audience])
    .sign(Buffer.from(jwtSecret));
}

export async function verifyToken(jwtSecret: string, audience: Audience, token: string): Promise<SessionClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; org_id: string; sid: string }>(token, Buffer.from(jwtSecret), {
      audience,
      algorithms: ['HS256'],
    });
    return { userId: payload.sub, orgId: payload.org_id, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new ApiError(UNAUTHENTICATED, `The ${audience} token is invalid: ${error.code}`);
    throw error;
  }
}
