import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** 64 kbit/s carries 120,000 bytes in the phone's 15 s timeout. The rest is for TLS, headers and latency. */
const MAX_COMPRESSED_PAGE_BYTES = 90_000;
/** Makes the second estimate fit in most cases, since elements differ in size. */
const ESTIMATE_MARGIN = 0.9;

const compressText = promisify(gzip);

async function measureTransferBytes(text: string): Promise<number> {
  const plainBytes = Buffer.byteLength(text);
  return plainBytes <= MAX_COMPRESSED_PAGE_BYTES ? plainBytes : (await compressText(text)).length;
}

/** Returns how many of the leading `texts` fit one compressed page. It is 0 when the first alone is too large. */
export async function countFittingTexts(texts: string[]): Promise<number> {
  const transferBytes = await measureTransferBytes(texts.join(''));
  if (transferBytes <= MAX_COMPRESSED_PAGE_BYTES) return texts.length;
  if (texts.length === 1) return 0;
  const estimatedCount = Math.floor((texts.length * ESTIMATE_MARGIN * MAX_COMPRESSED_PAGE_BYTES) / transferBytes);
  return countFittingTexts(texts.slice(0, Math.max(estimatedCount, 1)));
}
