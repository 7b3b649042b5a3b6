import type { Attachment } from '@field-reporting/domain/attachments';
import { NetworkError } from '../../api/errors';
import { listAttachments } from '../../database/local/attachments';
import type { FileStore } from '../../platform/service-adapters';
import type { UserContext } from '../user-context';
import { getDownloadDirectory } from './storage';

/** Per project. Past it the downloaded originals are deleted, and each is downloaded again when it is next opened. */
export const MAX_DOWNLOADED_ORIGINAL_COUNT = 200;

export type AttachmentSize = 'thumbnail' | 'original';

interface AttachmentRequest {
  projectId: string;
  attachment: Attachment;
  size: AttachmentSize;
  signal?: AbortSignal;
}

async function deleteFiles(files: FileStore, directory: string, fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) await files.deleteFile(`${directory}/${fileName}`);
}

async function limitDownloadedOriginals(files: FileStore, directory: string): Promise<void> {
  const fileNames = (await files.listFileNames(directory)).filter((fileName) => fileName.endsWith('.original'));
  if (fileNames.length >= MAX_DOWNLOADED_ORIGINAL_COUNT) await deleteFiles(files, directory, fileNames);
}

/** Returns the path of the user's own file, or else of the server's, which is downloaded once and kept for offline use. */
export async function loadAttachmentPath(
  { user, database, api, adapters: { files } }: UserContext,
  { projectId, attachment, size, signal }: AttachmentRequest,
): Promise<string> {
  const directory = getDownloadDirectory(user.id, projectId);
  const downloadPath = `${directory}/${attachment.id}.${size}`;
  const ownPaths = (await listAttachments(database, [attachment.id])).map(({ path }) => path);
  for (const path of [...ownPaths, downloadPath]) {
    if (await files.getSizeBytes(files.getUri(path))) return path;
  }

  const bytes = await api.downloadFile({
    path: `/projects/${projectId}/attachments/${attachment.id}${size === 'thumbnail' ? '?size=thumbnail' : ''}`,
    // Thumbnails share the link with each other, so they get the original's timeout too.
    sizeBytes: attachment.sizeBytes,
    signal,
  });
  if (size === 'original') {
    // A proxy can remove the Content-Length by which the client detects an interrupted body.
    if (bytes.length !== attachment.sizeBytes) throw new NetworkError('network');
    await limitDownloadedOriginals(files, directory);
  }
  await files.moveFromCache(files.writeCacheFile(bytes), downloadPath);
  return downloadPath;
}

export async function loadAttachmentUri(context: UserContext, request: AttachmentRequest): Promise<string> {
  return context.adapters.files.getUri(await loadAttachmentPath(context, request));
}

export async function deleteProjectDownloads({ user, adapters }: UserContext, projectId: string): Promise<void> {
  const directory = getDownloadDirectory(user.id, projectId);
  await deleteFiles(adapters.files, directory, await adapters.files.listFileNames(directory));
}
