import { Readable } from 'node:stream';
import type { Locale } from '@field-reporting/domain/locale';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Database } from '../../../database/database';
import { listColumns } from './columns';
import { type ListRequest, readRowBatches } from './read-rows';

// With Windows line endings, the library would leave a field with a lone line feed unquoted.
const COMMON_OPTIONS: Options = { escape_formulas: true, record_delimiter: 'windows', quote_record_delimiter: true };

/** Excel in Spanish expects semicolons between fields, and a decimal comma. */
const OPTIONS_BY_LOCALE: Record<Locale, Options> = {
  en: COMMON_OPTIONS,
  es: { ...COMMON_OPTIONS, delimiter: ';', cast: { number: (value) => String(value).replace('.', ',') } },
};

async function* generateCsv(database: Database, request: ListRequest): AsyncGenerator<string> {
  const options = OPTIONS_BY_LOCALE[request.locale];
  const columns = listColumns(request.filter.type, request.locale);
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([columns.map(({ header }) => header)], { ...options, bom: true });
  for await (const rows of readRowBatches(database, request, columns)) yield stringify(rows, options);
}

/** The stream reads a batch only when the client has taken the previous one. */
export function streamCsv(database: Database, request: ListRequest): Readable {
  return Readable.from(generateCsv(database, request), { objectMode: false });
}
