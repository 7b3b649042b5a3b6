import { isImageMime } from '@field-reporting/domain/attachments';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';

const THUMBNAIL_EDGE_PX = 400;
/** Bounds the memory that one image can take. */
const MAX_INPUT_PIXELS = 64_000_000;

/** Returns a JPEG without the original's metadata. */
export async function renderThumbnail(file: string, mime: string, edgePx = THUMBNAIL_EDGE_PX): Promise<Buffer> {
  if (!isImageMime(mime)) throw new ApiError(NOT_FOUND, `An attachment with mime ${mime} has no thumbnail`);
  try {
    return await sharp(file, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error', autoOrient: true })
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toBuffer();
  } catch {
    throw new ApiError(NOT_FOUND, `The image cannot be decoded, or has more than ${MAX_INPUT_PIXELS} pixels`);
  }
}
