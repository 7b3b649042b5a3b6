import { type UploadTarget, UploadTargetSchema } from '@field-reporting/domain/attachments';
import type { SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import { hasErrorCode } from '../../api/errors';
import { clearRemoteKeys, listAttachments, saveRemoteKey } from '../../database/local/attachments';
import type { LocalAttachment } from '../../database/user-database';
import type { UserContext } from '../user-context';
import { FileMissingError, isResumableFailure } from './retry-policy';

const MAX_FAILURES_WITHOUT_PROGRESS = 2;

export interface Transfer {
  projectId: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

function requestUploadTarget(
  { api }: UserContext,
  { id, reportId, mime, sizeBytes, sha256 }: LocalAttachment,
  { projectId, signal }: Transfer,
): Promise<UploadTarget> {
  const body = { projectId, reportId, attachmentId: id, mime, sizeBytes, sha256 };
  return api.requestJson({ method: 'POST', path: '/uploads', body, responseSchema: UploadTargetSchema, signal });
}

/** Sends the bytes that the server lacks, resuming for as long as that makes progress, and returns the file's key. */
async function uploadAttachment(
  context: UserContext,
  attachment: LocalAttachment,
  transfer: Transfer,
): Promise<string> {
  const { files } = context.adapters;
  const fileUri = files.getUri(attachment.path);
  let target = await requestUploadTarget(context, attachment, transfer);
  let highestOffsetBytes = target.offsetBytes;
  let failureCount = 0;

  while (!target.isComplete) {
    const { url, offsetBytes } = target;
    if ((await files.getSizeBytes(fileUri)) !== attachment.sizeBytes) {
      throw new FileMissingError(`${attachment.path} does not have sizeBytes ${attachment.sizeBytes}`);
    }
    try {
      const onProgress = (sentBytes: number): void =>
        transfer.onProgress(offsetBytes + sentBytes, attachment.sizeBytes);
      return (await context.api.uploadFile({ path: url, fileUri, offsetBytes, signal: transfer.signal, onProgress }))
        .key;
    } catch (error) {
      if (!isResumableFailure(error)) throw error;
      // The server also answers a wrong hash with this code, and a damaged file would be sent forever.
      if (
        hasErrorCode(error, 'upload_offset_mismatch') &&
        (await files.calculateSha256(fileUri)) !== attachment.sha256
      ) {
        throw new FileMissingError(`${attachment.path} does not have sha256 ${attachment.sha256}`);
      }
      target = await requestUploadTarget(context, attachment, transfer);
      failureCount = target.offsetBytes > highestOffsetBytes ? 0 : failureCount + 1;
      highestOffsetBytes = Math.max(highestOffsetBytes, target.offsetBytes);
      if (failureCount === MAX_FAILURES_WITHOUT_PROGRESS) throw error;
    }
  }
  return target.key;
}

/** Uploads the attachments one at a time, saving each success at once. */
async function uploadAttachments(
  context: UserContext,
  attachmentIds: string[],
  transfer: Transfer,
): Promise<SubmittedAttachment[]> {
  const attachments = await listAttachments(context.database, attachmentIds);
  if (attachments.length < attachmentIds.length)
    throw new FileMissingError(`No row exists for one of attachmentIds ${attachmentIds.join()}`);

  const totalBytes = attachments.reduce((total, attachment) => total + attachment.sizeBytes, 0);
  const uploaded: SubmittedAttachment[] = [];
  let finishedBytes = 0;
  const onProgress = (sentBytes: number): void => transfer.onProgress(finishedBytes + sentBytes, totalBytes);
  for (const attachment of attachments) {
    const { id, kind, fileName, sizeBytes, remoteKey } = attachment;
    const key = remoteKey ?? (await uploadAttachment(context, attachment, { ...transfer, onProgress }));
    if (!remoteKey) await saveRemoteKey(context.database, id, key);
    uploaded.push({ id, key, kind, fileName });
    finishedBytes += sizeBytes;
  }
  return uploaded;
}

/**
 * Uploads the files of a report or entry, and then calls `sendBody`. The server removes abandoned uploads, and a
 * restore can lose them, so when it misses a file, all are declared again, once.
 */
export async function sendWithAttachments<Result>(
  context: UserContext,
  item: { id: string; attachmentIds: string[] },
  transfer: Transfer,
  sendBody: (attachments: SubmittedAttachment[]) => Promise<Result>,
  isRepeat = false,
): Promise<Result> {
  try {
    return await sendBody(await uploadAttachments(context, item.attachmentIds, transfer));
  } catch (error) {
    if (!hasErrorCode(error, 'attachment_missing')) throw error;
    await clearRemoteKeys(context.database, item.id);
    if (isRepeat) throw error;
    return sendWithAttachments(context, item, transfer, sendBody, true);
  }
}
