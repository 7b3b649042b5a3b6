import { isDeepStrictEqual } from 'node:util';
import { MAX_ATTACHMENT_BYTES, type UploadRequest } from '@field-reporting/domain/attachments';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import { ATTACHMENT_ID_IN_USE, ATTACHMENT_TOO_LARGE, TOO_MANY_UNFINISHED_UPLOADS } from './errors';
import { measureUnclaimedUploads, type Upload, upsertUpload } from './upload-repository';

export const MAX_UNCLAIMED_FILE_COUNT = 10_000;
export const MAX_UNCLAIMED_BYTES = 4 * 1024 ** 3;

/** Records the file that `member` is about to send. Repeating a request returns the same upload. */
export async function declareUpload(
  database: Database,
  { orgId, projectId, userId }: Member,
  { attachmentId: id, reportId, mime, sizeBytes, sha256 }: UploadRequest,
): Promise<Upload> {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError(ATTACHMENT_TOO_LARGE, `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_ATTACHMENT_BYTES}`);
  }
  const key = `${orgId}/${projectId}/${reportId}/${id}`;
  const upload = { id, projectId, reportId, uploaderId: userId, key, mime, sizeBytes, sha256 };

  await database.transaction().execute(async (transaction) => {
    if (!isDeepStrictEqual(await upsertUpload(transaction, upload), upload)) {
      throw new ApiError(ATTACHMENT_ID_IN_USE, `attachmentId ${id} has another uploader, report or content`);
    }
    const { fileCount, totalBytes } = await measureUnclaimedUploads(transaction, userId);
    if (fileCount > MAX_UNCLAIMED_FILE_COUNT || totalBytes > MAX_UNCLAIMED_BYTES) {
      throw new ApiError(
        TOO_MANY_UNFINISHED_UPLOADS,
        `${fileCount} files of ${totalBytes} bytes without a report exceed the limit of ${MAX_UNCLAIMED_FILE_COUNT} files or ${MAX_UNCLAIMED_BYTES} bytes`,
      );
    }
  });
  return upload;
}
