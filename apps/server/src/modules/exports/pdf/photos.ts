import path from 'node:path';
import { type Attachment, isImageMime } from '@field-reporting/domain/attachments';
import type { Report } from '@field-reporting/domain/reports/report';
import type { Content } from 'pdfmake';
import { ApiError } from '../../../http/api-error';
import { renderThumbnail } from '../../attachments/thumbnails';
import type { Dependencies } from '../../dependencies';

const MAX_PHOTO_COUNT = 200;
/** About 300 dots per inch at the printed size. */
const PHOTO_EDGE_PX = 1000;
const PHOTO_GAP_PT = 10;

/** JPEG data URLs by attachment id. */
export type Photos = Map<string, string>;

/** Loads the images of a report and of its history, one at a time, scaled down for print. */
export async function loadPhotos({ database, mediaDirectory }: Dependencies, report: Report): Promise<Photos> {
  const imageIds = [report, ...report.followUp.history]
    .flatMap(({ attachments }) => attachments)
    .filter(({ mime }) => isImageMime(mime))
    .slice(0, MAX_PHOTO_COUNT)
    .map(({ id }) => id);
  const photos: Photos = new Map();
  if (imageIds.length === 0) return photos;

  const files = await database
    .selectFrom('attachments')
    .select(['id', 'key', 'mime'])
    .where('id', 'in', imageIds)
    .execute();
  for (const { id, key, mime } of files) {
    try {
      const jpeg = await renderThumbnail(path.join(mediaDirectory, key), mime, PHOTO_EDGE_PX);
      photos.set(id, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
    } catch (error) {
      // An image that cannot be decoded is listed by name, as a document is.
      if (!(error instanceof ApiError)) throw error;
    }
  }
  return photos;
}

/** Returns blocks that show the photos in two columns within `widthPt`, and then name every other file. */
export function buildAttachmentBlocks(attachments: Attachment[], photos: Photos, widthPt: number): Content[] {
  const photoWidthPt = (widthPt - PHOTO_GAP_PT) / 2;
  const figures = attachments.flatMap(({ id, fileName }) => {
    const image = photos.get(id);
    if (!image) return [];
    const stack: Content[] = [
      { image, fit: [photoWidthPt, photoWidthPt] },
      { text: fileName, style: 'caption', marginTop: 3 },
    ];
    return [{ width: photoWidthPt, stack }];
  });

  const blocks: Content[] = [];
  for (let index = 0; index < figures.length; index += 2) {
    blocks.push({ columns: figures.slice(index, index + 2), columnGap: PHOTO_GAP_PT, marginTop: 6, unbreakable: true });
  }
  const fileNames = attachments.filter(({ id }) => !photos.has(id)).map(({ fileName }) => fileName);
  if (fileNames.length > 0) blocks.push({ ul: fileNames, marginTop: 6 });
  return blocks;
}
