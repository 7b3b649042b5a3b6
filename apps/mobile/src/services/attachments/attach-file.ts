import {
  type Attachment,
  type AttachmentKind,
  EXTENSION_BY_MIME,
  MAX_ATTACHMENT_BYTES,
} from '@field-reporting/domain/attachments';
import { insertAttachment } from '../../database/local/attachments';
import type { LocalAttachment } from '../../database/user-database';
import type { ImageResizer, PickedFile } from '../../platform/media-adapters';
import { awaitWithTimeout } from '../concurrency/await-with-timeout';
import type { UserContext } from '../user-context';
import { loadAttachmentPath } from './downloads';
import { type AllowedMime, calculatePhotoSize, findAllowedMime, isImageFile, normalizeFileName } from './file-rules';
import { getAttachmentDirectory } from './storage';

const JPEG_OPTIONS = { calculateSize: calculatePhotoSize, quality: 0.8 };
const RESIZE_TIMEOUT_MS = 60_000;

/** The file itself cannot be attached, so trying again would not help. */
export class FileRejectedError extends Error {
  constructor(
    readonly code: 'too_large' | 'unsupported_type' | 'unreadable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Writes a new attachment's file and then its row, so that no row ever names a missing file. */
async function storeAttachment(
  { user, database, adapters }: UserContext,
  values: Omit<LocalAttachment, 'id' | 'path' | 'remoteKey'>,
  writeFile: (path: string) => Promise<void>,
): Promise<LocalAttachment> {
  const id = adapters.createUuid();
  const path = `${getAttachmentDirectory(user.id)}/${id}.${EXTENSION_BY_MIME[values.mime as AllowedMime]}`;
  const attachment = { ...values, id, path, remoteKey: null };
  try {
    await writeFile(path);
    await insertAttachment(database, attachment);
  } catch (error) {
    await adapters.files.deleteFile(path).catch(adapters.logError);
    throw error;
  }
  return attachment;
}

async function attachCachedFile(
  context: UserContext,
  reportId: string,
  { uri, fileName, mime, kind }: PickedFile & { mime: AllowedMime; kind: AttachmentKind },
): Promise<LocalAttachment> {
  const { files } = context.adapters;
  const sizeBytes = await files.getSizeBytes(uri);
  if (!sizeBytes) throw new FileRejectedError('unreadable', `uri ${uri} has sizeBytes ${sizeBytes}`);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new FileRejectedError('too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_ATTACHMENT_BYTES}`);
  }
  const sha256 = await files.calculateSha256(uri);
  const values = { reportId, kind, fileName: normalizeFileName(fileName, mime), mime, sizeBytes, sha256 };
  return storeAttachment(context, values, (path) => files.moveFromCache(uri, path));
}

/** Stores an image as a resized JPEG. A decoded photo can take 200 MB, so callers attach one at a time. */
export async function attachPhoto(
  context: UserContext,
  imageResizer: ImageResizer,
  reportId: string,
  file: PickedFile,
): Promise<LocalAttachment> {
  const conversion = imageResizer.convertToJpeg(file.uri, JPEG_OPTIONS);
  const uri = await awaitWithTimeout(context.adapters.clock, RESIZE_TIMEOUT_MS, conversion).catch((cause: unknown) => {
    throw new FileRejectedError('unreadable', `uri ${file.uri} could not be converted to JPEG`, { cause });
  });
  return attachCachedFile(context, reportId, { uri, fileName: file.fileName, mime: 'image/jpeg', kind: 'photo' });
}

/** Stores a file unchanged, so that a drawing keeps its detail. An image that the server cannot read becomes a photo. */
export async function attachDocument(
  context: UserContext,
  imageResizer: ImageResizer,
  reportId: string,
  file: PickedFile,
): Promise<LocalAttachment> {
  const mime = findAllowedMime(file);
  if (mime) return attachCachedFile(context, reportId, { ...file, mime, kind: 'document' });
  if (isImageFile(file)) return attachPhoto(context, imageResizer, reportId, file);
  throw new FileRejectedError('unsupported_type', `mime ${file.mime} is not allowed`);
}

/** Gives `reportId` its own copy of another report's attachment, which is downloaded if this phone lacks it. */
export async function copyAttachment(
  context: UserContext,
  { projectId, attachment }: { projectId: string; attachment: Attachment },
  reportId: string,
): Promise<LocalAttachment> {
  const { files } = context.adapters;
  const { kind, fileName, mime, sizeBytes } = attachment;
  const sourcePath = await loadAttachmentPath(context, { projectId, attachment, size: 'original' });
  const sha256 = await files.calculateSha256(files.getUri(sourcePath));
  const values = { reportId, kind, fileName, mime, sizeBytes, sha256 };
  return storeAttachment(context, values, (path) => files.copyFile(sourcePath, path));
}
