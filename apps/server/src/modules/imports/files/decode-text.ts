import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { TextEncoding } from '@field-reporting/domain/imports';
import { createImportError } from '../import-error';
import { FILE_MESSAGES } from '../messages';

const REPLACEMENT_CHARACTER = '\ufffd';

/** A byte-order mark overrides `encoding`. */
export function decodeText(bytes: Buffer, encoding: TextEncoding = 'utf-8'): string {
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw createImportError(FILE_MESSAGES.unknownEncoding, { requiredOption: 'encoding' });
  }
  return text;
}
