import { Unzip, UnzipInflate } from 'fflate';
import { createImportError } from '../import-error';
import { FILE_MESSAGES } from '../messages';

const MAX_EXPANDED_BYTES = 30 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;
const EXCEL_ROW_COUNT = 1_048_576;

// Deflate expands at most about 1,000 times, so one chunk passes the limit by at most 8 MB.
const CHUNK_BYTES = 8 * 1024;

const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s(?=[^<>]*[^/<>]>)[^<>]*?\br=["']([A-Z]+)(\d+)/g;
const ROW_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]+)/g;

/** Counts the bytes as they are inflated, since the sizes that an archive declares can be false. */
function expandArchive(bytes: Buffer): string[] {
  const entries: Uint8Array[][] = [];
  let expandedBytes = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (expandedBytes > MAX_EXPANDED_BYTES) throw createImportError(FILE_MESSAGES.workbookTooLarge);
  }
  return entries.map((chunks) => Buffer.concat(chunks).toString());
}

/** Converts `A` to 1 and `AA` to 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0);
}

/** The reader allocates every cell from A1 to the last value, however few of them are filled. */
function countAllocatedCells(xml: string): number {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL_PATTERN)) {
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(digits));
  }
  return columnCount * rowCount;
}

function hasImpossibleRow(xml: string): boolean {
  return [...xml.matchAll(ROW_PATTERN)].some(([, rowNumber]) => Number(rowNumber) > EXCEL_ROW_COUNT);
}

/** Refuses a small file that would exhaust memory when read. */
export function assertWorkbookWithinLimits(bytes: Buffer): void {
  const entries = expandArchive(bytes);
  const cellCount = entries.reduce((total, xml) => total + countAllocatedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT || entries.some(hasImpossibleRow)) {
    throw createImportError(FILE_MESSAGES.workbookTooLarge);
  }
}
