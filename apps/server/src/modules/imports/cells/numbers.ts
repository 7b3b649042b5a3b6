import type { Locale } from '@field-reporting/domain/locale';
import { getHeaderUnit } from '../files/columns';
import type { Table } from '../files/table';
import { createImportError, ImportError } from '../import-error';
import { CELL_MESSAGES } from '../messages';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

// Degrees, then optional minutes and seconds. Only the last of them has decimals.
const ANGLE_PATTERN = /^\d{1,3}( [0-5]?\d){0,2}(\.\d+)?$/;
const ANGLE_SEPARATORS = /[°º'′’´"″”\s]+/g;
const SIGN_BY_HEMISPHERE: Record<'lat' | 'lon', Partial<Record<string, number>>> = {
  lat: { '': 1, '+': 1, '-': -1, N: 1, S: -1 },
  lon: { '': 1, '+': 1, '-': -1, E: 1, W: -1, O: -1 },
};
const NEGATIVE_HEMISPHERE_PATTERN = /^[°º]? ?([swo]|south|west|sur|oeste)$/i;
const COORDINATE_DECIMALS = 7;

function normalizeNumber(text: string): string {
  return text.replace(',', '.').replace(/^[−–]/, '-');
}

/** Never returns -0, which would differ from the stored 0 on every repeat. */
export function roundNumber(value: number, decimalCount: number): number {
  const roundedValue = Number(value.toFixed(decimalCount));
  return roundedValue === 0 ? 0 : roundedValue;
}

/** No imported quantity reaches 1,000, so a single point or comma is the decimal separator. */
export function parseNumber(text: string): number {
  const normalizedText = normalizeNumber(text);
  if (!NUMBER_PATTERN.test(normalizedText)) throw createImportError(CELL_MESSAGES.invalidNumber(text));
  return Number(normalizedText);
}

/** Reads `-1.38`, `1,38 W` or `1° 22' 48" W` as decimal degrees. */
export function parseCoordinate(text: string, axis: 'lat' | 'lon'): number {
  const normalizedText = normalizeNumber(text).toUpperCase();
  if (NUMBER_PATTERN.test(normalizedText)) return roundNumber(Number(normalizedText), COORDINATE_DECIMALS);

  const hemisphere = /^[A-Z+-]|[A-Z]$/.exec(normalizedText)?.[0] ?? '';
  const sign = SIGN_BY_HEMISPHERE[axis][hemisphere];
  const angle = normalizedText.replace(hemisphere, '').replace(ANGLE_SEPARATORS, ' ').trim();
  if (sign === undefined || !ANGLE_PATTERN.test(angle)) throw createImportError(CELL_MESSAGES.invalidCoordinate(text));

  const [degrees = 0, minutes = 0, seconds = 0] = angle.split(' ').map(Number);
  return roundNumber(sign * (degrees + minutes / 60 + seconds / 3600), COORDINATE_DECIMALS);
}

/** Under a header such as `Longitude (°W)`, a number without a sign is negative. */
export function createCoordinateParser(axis: 'lat' | 'lon', header = ''): (text: string) => number {
  const isNegative = NEGATIVE_HEMISPHERE_PATTERN.test(getHeaderUnit(header) ?? '');
  return (text) => parseCoordinate(isNegative && /^\d[^a-z]*$/i.test(text) ? `-${text}` : text, axis);
}

/** Refuses `1.234` in a column that has decimal commas, and `1,234` in one that has decimal points. */
export function assertUnambiguousNumbers<Key extends string>(
  { headers, rows }: Table<Key>,
  keys: NoInfer<Key>[],
): void {
  const issues = keys.flatMap((key) => {
    const cells = rows.map(({ rowNumber, cells }) => ({ rowNumber, text: cells[key] ?? '' }));
    const hasBothSeparators = ['.', ','].every((separator) => cells.some(({ text }) => text.includes(separator)));
    if (!hasBothSeparators) return [];
    return cells
      .filter(({ text }) => THOUSANDS_PATTERN.test(text))
      .map(({ rowNumber, text }) => ({
        rowNumber,
        column: headers[key],
        message: CELL_MESSAGES.ambiguousNumber(text),
      }));
  });
  if (issues.length > 0) throw new ImportError(issues);
}

export function formatNumber(value: number | null, locale: Locale): string {
  if (value === null) return '';
  return locale === 'es' ? String(value).replace('.', ',') : String(value);
}
