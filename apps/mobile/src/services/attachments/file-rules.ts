import { EXTENSION_BY_MIME, isImageMime } from '@field-reporting/domain/attachments';
import type { ImageSize, PickedFile } from '../../platform/media-adapters';

export type AllowedMime = keyof typeof EXTENSION_BY_MIME;

const ALLOWED_MIMES = Object.keys(EXTENSION_BY_MIME) as AllowedMime[];
const MAX_PHOTO_EDGE_PX = 2048;
/** Keeps any name within the 255 bytes that file systems and the server accept. */
const MAX_BASE_NAME_LENGTH = 60;

/** What the document picker offers. Images in other formats than the server's are converted. */
export const PICKABLE_MIMES = ['image/*', ...ALLOWED_MIMES.filter((mime) => !isImageMime(mime))];

export function isImageFile({ mime, fileName }: PickedFile): boolean {
  return isImageMime(mime ?? '') || /\.(jpeg|heic|heif)$/i.test(fileName);
}

/** Scales the long edge down to the limit, and never up. */
export function calculatePhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Mail and messaging apps often save a file as `application/octet-stream`, so its extension counts too. */
export function findAllowedMime({ mime, fileName }: PickedFile): AllowedMime | undefined {
  return (
    ALLOWED_MIMES.find((allowed) => allowed === mime) ??
    ALLOWED_MIMES.find((allowed) => fileName.toLowerCase().endsWith(`.${EXTENSION_BY_MIME[allowed]}`))
  );
}

/** Returns a name of bounded length, with the extension of `mime` and no character that a file system reserves. */
export function normalizeFileName(fileName: string, mime: AllowedMime): string {
  const baseName = fileName.replace(/\.[a-z]{3,4}$/i, '').replace(/[\p{Cc}/\\:*?"<>|]/gu, '_');
  const shortName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${shortName || '_'}.${EXTENSION_BY_MIME[mime]}`;
}
