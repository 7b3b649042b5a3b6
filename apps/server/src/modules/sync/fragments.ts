import { createHash } from 'node:crypto';
import type { Fragment } from '@field-reporting/domain/sync';
import type { Cursor } from './cursor';
import { countFittingTexts } from './page-size';

// The `u` flag counts code points, so no fragment ends inside a surrogate pair.
const CHUNK_PATTERN = /.{1,1000}/gsu;
const MAX_CHUNK_COUNT = 300;

/**
 * Returns the part of `itemJson` that follows `progress`, and the progress after that part, which is
 * null after the last one. An item that changed since its previous part starts again.
 */
export async function buildNextFragment(
  itemJson: string,
  progress: Cursor['fragmentProgress'],
): Promise<{ fragment: Fragment; fragmentProgress: Cursor['fragmentProgress'] }> {
  const itemHash = createHash('sha256').update(itemJson).digest('base64url');
  const start = progress?.itemHash === itemHash ? progress.offset : 0;

  const chunks = itemJson.slice(start).match(CHUNK_PATTERN)?.slice(0, MAX_CHUNK_COUNT) ?? [];
  const text = chunks.slice(0, await countFittingTexts(chunks)).join('');

  const offset = start + text.length;
  const isLast = offset >= itemJson.length;
  return { fragment: { text, isFirst: start === 0, isLast }, fragmentProgress: isLast ? null : { itemHash, offset } };
}
