import type { DateRange } from '@field-reporting/domain/admin/records';
import { collectFieldErrors } from '@field-reporting/domain/validation/field-errors';
import * as v from 'valibot';
import type { Cells, ParsedRow } from '../files/table';
import { ImportError } from '../import-error';
import { RECORD_MESSAGES } from '../messages';

type Group<Item> = [Item, ...Item[]];

export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Groups the rows that describe the same record, in the file's order. */
export function groupRows<Values>(
  rows: ParsedRow<Values>[],
  getKey: (values: Values) => string,
): Group<ParsedRow<Values>>[] {
  return [...groupByKey(rows, ({ values }) => getKey(values)).values()];
}

export function assertNoDuplicates<Values>(groups: Group<ParsedRow<Values>>[], column: string | undefined): void {
  const issues = groups.flatMap(([firstRow, ...otherRows]) =>
    otherRows.map(({ rowNumber }) => ({ rowNumber, column, message: RECORD_MESSAGES.duplicate(firstRow.rowNumber) })),
  );
  if (issues.length > 0) throw new ImportError(issues);
}

/** Refuses rows of one record that disagree on `field`. */
export function assertNoConflict<Values>(
  [firstRow, ...otherRows]: Group<ParsedRow<Values>>,
  field: keyof Values,
  column: string | undefined,
): void {
  const issues = otherRows
    .filter(({ values }) => values[field] !== firstRow.values[field])
    .map(({ rowNumber }) => ({ rowNumber, column, message: RECORD_MESSAGES.conflict(firstRow.rowNumber) }));
  if (issues.length > 0) throw new ImportError(issues);
}

/** Validates a record with the schema of the console's form. `headers` maps the schema's fields to the file's columns. */
export function validateRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  { rowNumber, values }: ParsedRow<unknown>,
  headers: Cells<string>,
): Output {
  const result = v.safeParse(schema, values, { lang: 'en' });
  if (result.success) return result.output;

  const spanishErrors = collectFieldErrors(v.safeParse(schema, values, { lang: 'es' }).issues ?? []);
  throw new ImportError(
    Object.entries(collectFieldErrors(result.issues)).map(([field, englishError]) => ({
      rowNumber,
      column: headers[field],
      message: { en: `${englishError}.`, es: `${spanishErrors[field]}.` },
    })),
  );
}

export function getDateRange(dates: string[]): DateRange {
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
