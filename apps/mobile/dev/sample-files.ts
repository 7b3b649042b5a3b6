/** A plain blue image of 16 by 12 pixels. */
const JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALwDg3//2Q==';

/** The server verifies a file's real type, so a fake photo has to be a real JPEG. */
export function createSampleJpeg(): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(JPEG_BASE64), (character) => character.charCodeAt(0));
}

/** Returns a PDF of one empty page, padded with spaces to `minSizeBytes`. */
export function createSamplePdf(minSizeBytes = 0): Uint8Array<ArrayBuffer> {
  const text = [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n');
  const bytes = new Uint8Array(Math.max(minSizeBytes, text.length)).fill(' '.charCodeAt(0));
  bytes.set(new TextEncoder().encode(text));
  return bytes;
}
