import { randomUUID } from 'node:crypto';
import { constants, type FileHandle, mkdir, open, rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../dependencies';
import { ATTACHMENT_TOO_LARGE, ATTACHMENT_TYPE_MISMATCH, UPLOAD_OFFSET_MISMATCH, UPLOAD_URL_EXPIRED } from './errors';
import { copyAndHash, FILE_MODE, getIncomingDirectory, storeDurably } from './media-files';
import { getPartialPath, readUploadProgress } from './upload-progress';
import { recordUploadActivity, type Upload } from './upload-repository';

/** Yields every byte that arrived. A lost connection ends the iteration like a short body. */
async function* readReceivedChunks(body: Readable): AsyncGenerator<Buffer> {
  try {
    // Destroying the request on an early return would close the socket before the refusal is sent.
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    // The iterator of an aborted stream skips what is still buffered.
    while (body.readableLength > 0) yield body.read() as Buffer;
  }
}

/** Writes by position, so a duplicated request repeats the same bytes instead of appending them. */
async function writeBody(partialFile: FileHandle, upload: Upload, offsetBytes: number, body: Readable): Promise<void> {
  const { size: receivedBytes } = await partialFile.stat();
  if (offsetBytes > receivedBytes) {
    throw new ApiError(
      UPLOAD_OFFSET_MISMATCH,
      `Upload-Offset ${offsetBytes} exceeds the ${receivedBytes} bytes received`,
    );
  }

  let position = offsetBytes;
  for await (const chunk of readReceivedChunks(body)) {
    if (position + chunk.length > upload.sizeBytes) {
      throw new ApiError(ATTACHMENT_TOO_LARGE, `The body continues past sizeBytes ${upload.sizeBytes}`);
    }
    const { bytesWritten } = await partialFile.write(chunk, 0, chunk.length, position);
    if (bytesWritten < chunk.length) throw new Error(`The disk accepted ${bytesWritten} of ${chunk.length} bytes`);
    position += chunk.length;
  }
  if (position < upload.sizeBytes) {
    throw new ApiError(UPLOAD_OFFSET_MISMATCH, `The body ended at byte ${position} of sizeBytes ${upload.sizeBytes}`);
  }
}

async function findContentError(file: string, sha256: string, upload: Upload): Promise<ApiError | undefined> {
  if (sha256 !== upload.sha256) {
    return new ApiError(
      UPLOAD_OFFSET_MISMATCH,
      `sha256 is ${sha256}, not ${upload.sha256}; upload again from offset 0`,
    );
  }
  const mime = (await fileTypeFromFile(file))?.mime ?? 'unknown';
  if (mime !== upload.mime) return new ApiError(ATTACHMENT_TYPE_MISMATCH, `mime is ${mime}, not ${upload.mime}`);
  return undefined;
}

/** Verifies and stores a private copy, because a stalled request on any process may still write to `partialFile`. */
async function completeUpload(
  { database, mediaDirectory }: Dependencies,
  partialFile: FileHandle,
  upload: Upload,
): Promise<void> {
  const partialPath = getPartialPath(mediaDirectory, upload);
  const copyPath = `${partialPath}.${randomUUID()}`;
  try {
    const sha256 = await copyAndHash(partialFile, copyPath);
    const contentError = await findContentError(copyPath, sha256, upload);
    if (contentError) {
      await rm(partialPath, { force: true });
      throw contentError;
    }
    if (!(await recordUploadActivity(database, upload))) {
      throw new ApiError(UPLOAD_URL_EXPIRED, `Upload ${upload.id} was removed as abandoned`);
    }
    await storeDurably(mediaDirectory, copyPath, upload.key);
    await rm(partialPath, { force: true });
  } catch (error) {
    await rm(copyPath, { force: true });
    throw error;
  }
}

/** Receives the file from `offsetBytes` onward. Resolves only once the whole file is verified and on disk. */
export async function receiveUpload(
  dependencies: Dependencies,
  upload: Upload,
  offsetBytes: number,
  body: Readable,
): Promise<void> {
  const { mediaDirectory } = dependencies;
  if ((await readUploadProgress(mediaDirectory, upload)).isComplete) return;

  await mkdir(getIncomingDirectory(mediaDirectory), { recursive: true });
  const partialFile = await open(
    getPartialPath(mediaDirectory, upload),
    constants.O_RDWR | constants.O_CREAT,
    FILE_MODE,
  );
  try {
    await writeBody(partialFile, upload, offsetBytes, body);
    await completeUpload(dependencies, partialFile, upload);
  } finally {
    await partialFile.close();
  }
}
