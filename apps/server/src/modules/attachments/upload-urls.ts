import { ApiError } from '../../http/api-error';
import { requireMember } from '../auth/caller';
import { requireActiveSession } from '../auth/sessions';
import { type SessionClaims, signToken, verifyToken } from '../auth/tokens';
import type { Dependencies } from '../dependencies';
import { UPLOAD_URL_EXPIRED } from './errors';
import { findUpload, type Upload } from './upload-repository';

export async function signUploadUrl(jwtSecret: string, session: SessionClaims, attachmentId: string): Promise<string> {
  return `/uploads/${attachmentId}?signature=${await signToken(jwtSecret, 'upload', { ...session, attachmentId })}`;
}

/** A 401 would make the client refresh its access token, whereas it needs a new URL. */
function rethrowAsExpiredUrl(error: unknown): never {
  throw error instanceof ApiError ? new ApiError(UPLOAD_URL_EXPIRED, error.message) : error;
}

/** Returns the upload that `signature` may write, while its session and membership are still active. */
export async function verifyUploadUrl(
  { database, jwtSecret }: Dependencies,
  attachmentId: string,
  signature: string,
): Promise<Upload> {
  const claims = await verifyToken(jwtSecret, 'upload', signature).catch(rethrowAsExpiredUrl);
  const caller = await requireActiveSession(database, claims).catch(rethrowAsExpiredUrl);
  const upload = await findUpload(database, attachmentId);
  if (claims.attachmentId !== attachmentId || upload?.uploaderId !== caller.userId) {
    throw new ApiError(UPLOAD_URL_EXPIRED, `signature is not valid for attachment ${attachmentId}`);
  }
  requireMember(caller, upload.projectId);
  return upload;
}
