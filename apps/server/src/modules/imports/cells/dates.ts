import type { DateOrder } from '@field-reporting/domain/imports';
import { LOCALES } from '@field-reporting/domain/locale';
import { normalizeText } from '@field-reporting/domain/text';
import { DateSchema } from '@field-reporting/domain/validation/primitives';
import { Info } from 'luxon';
import * as v from 'valibot';
import type { Table } from '../files/table';
import { createImportError } from '../import-error';
import { CELL_MESSAGES } from '../messages';

const MONTH_COUNT = 12;
const MONTH_NAMES = LOCALES.flatMap((locale) => Info.months('long', { locale }).map(normalizeText));
const WEEKDAY_NAMES = LOCALES.flatMap((locale) => Info.weekdays('long', { locale }).map(normalizeText));

const NUMERIC_DATE_PATTERN = /(?<![\d./-])(\d\d?)[./-](\d\d?)[./-]\d\d/;
const MIDNIGHT_PATTERN = /[t ]0?0:00(:00(\.0+)?)?z?$/;
const PREPOSITION_OR_ORDINAL_PATTERN = /\b(del?|of)\b|(?<=\d)(st|nd|rd|th)\b/g;

/** Returns the only order in which a date such as `31/01/2027` can be read, if there is just one. */
function detectDateOrder(text: string): DateOrder | undefined {
  const [, first, second] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (Number(first) > MONTH_COUNT) return 'day-first';
  if (Number(second) > MONTH_COUNT) return 'month-first';
  return undefined;
}

/** Returns the order that the table's dates prove. Undefined if none proves it, or if they disagree. */
export function findDateOrder<Key extends string>(table: Table<Key>, keys: NoInfer<Key>[]): DateOrder | undefined {
  const orders = new Set(
    table.rows.flatMap(({ cells }) => keys.flatMap((key) => detectDateOrder(cells[key] ?? '') ?? [])),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

function findNameIndex(names: string[], word: string): number {
  return word.length < 3 ? -1 : names.findIndex((name) => name.startsWith(word));
}

function isMonthName(word: string): boolean {
  return findNameIndex(MONTH_NAMES, word) >= 0;
}

function splitDate(text: string): string[] {
  const dateText = normalizeText(text)
    .replace(MIDNIGHT_PATTERN, '')
    .replace(PREPOSITION_OR_ORDINAL_PATTERN, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const [firstWord = '', ...otherWords] = dateText.split(/[\s,./-]+/).filter(Boolean);
  const startsWithWeekday = otherWords.length === 3 && findNameIndex(WEEKDAY_NAMES, firstWord) >= 0;
  return startsWithWeekday ? otherWords : [firstWord, ...otherWords];
}

function buildIsoDate(year: string, month: string, day: string): string {
  const monthNumber = isMonthName(month) ? (findNameIndex(MONTH_NAMES, month) % MONTH_COUNT) + 1 : month;
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function listPossibleDates(text: string, dateOrder: DateOrder | undefined): string[] {
  const [first = '', second = '', third = '', ...extraWords] = splitDate(text);
  if (extraWords.length > 0) return [];
  if (/^\d{4}$/.test(first)) return [buildIsoDate(first, second, third)];

  const dayFirstDate = buildIsoDate(third, second, first);
  const monthFirstDate = buildIsoDate(third, first, second);
  if (dateOrder === undefined || isMonthName(first) || isMonthName(second)) return [dayFirstDate, monthFirstDate];
  return [dateOrder === 'day-first' ? dayFirstDate : monthFirstDate];
}

/** Reads a date in digits or with an English or Spanish month, and returns `YYYY-MM-DD`. */
export function parseDate(text: string, dateOrder?: DateOrder): string {
  const [date, otherDate] = new Set(
    listPossibleDates(text, dateOrder).filter((candidate) => v.is(DateSchema, candidate)),
  );
  if (!date) throw createImportError(CELL_MESSAGES.invalidDate(text));
  if (otherDate) throw createImportError(CELL_MESSAGES.ambiguousDate(text), { requiredOption: 'dateOrder' });
  return date;
}
