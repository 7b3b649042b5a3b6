import path from 'node:path';
import type { UploadTarget } from '@field-reporting/domain/attachments';
import { calculateSha256, getFileSizeBytes, getIncomingDirectory, syncParentDirectories } from './media-files';
import type { Upload } from './upload-repository';

export function getPartialPath(mediaDirectory: string, upload: Upload): string {
  return path.join(getIncomingDirectory(mediaDirectory), upload.id);
}

/** Detects a file that is missing or was truncated, without reading it. */
export async function hasStoredFile(mediaDirectory: string, { key, sizeBytes }: Upload): Promise<boolean> {
  return (await getFileSizeBytes(path.join(mediaDirectory, key))) === sizeBytes;
}

/** Reads the disk rather than the database, since a crash or a restore can make the two disagree. */
export async function readUploadProgress(
  mediaDirectory: string,
  upload: Upload,
): Promise<Pick<UploadTarget, 'offsetBytes' | 'isComplete'>> {
  const isComplete =
    (await hasStoredFile(mediaDirectory, upload)) &&
    (await calculateSha256(path.join(mediaDirectory, upload.key))) === upload.sha256;
  if (isComplete) {
    // The request that stored the file may have failed, or still be running, between its rename and its fsync.
    await syncParentDirectories(mediaDirectory, upload.key);
    return { offsetBytes: upload.sizeBytes, isComplete };
  }

  // After a crash during verification every byte is there. Sending the last one again repeats the verification.
  const receivedBytes = await getFileSizeBytes(getPartialPath(mediaDirectory, upload));
  return { offsetBytes: Math.min(receivedBytes, upload.sizeBytes - 1), isComplete };
}
