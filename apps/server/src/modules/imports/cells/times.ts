import type { DateOrder } from '@field-reporting/domain/imports';
import { getZone } from '@field-reporting/domain/time-zone';
import { DateTime } from 'luxon';
import { createImportError } from '../import-error';
import { CELL_MESSAGES, FILE_MESSAGES } from '../messages';
import { parseDate } from './dates';

const TIME_PATTERN = /^(\d\d?)(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|h|hrs)?$/i;
// A time that has lost its format in a spreadsheet: 0.25 is 06:00, not 00:25.
const DAY_FRACTION_PATTERN = /^0\.\d+$/;
const DATE_TIME_PATTERN = /^(.{6,50}?)[T ](\d\d?[:h]\d\d.{0,20}?) ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;

/** A time as a cell gives it, which may include the date and the UTC offset. */
export interface LocalTime {
  time: string;
  date?: string;
  offset?: string;
}

/** Reads `7:30`, `07.30`, `7h30`, `0730` or `7:30 p. m.`, and returns `HH:mm`. */
export function parseTime(text: string): string {
  const [, hourText, minutes = '00', meridiem] = TIME_PATTERN.exec(text) ?? [];
  let hour = Number(hourText);
  if (hourText === undefined || hour > (meridiem ? 12 : 23) || DAY_FRACTION_PATTERN.test(text)) {
    throw createImportError(CELL_MESSAGES.invalidTime(text));
  }
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function parseLocalTime(text: string, dateOrder?: DateOrder): LocalTime {
  const [, dateText, timeText = text, offset] = DATE_TIME_PATTERN.exec(text) ?? [];
  if (dateText === undefined) return { time: parseTime(text) };
  return {
    time: parseTime(timeText),
    date: parseDate(dateText, dateOrder),
    offset: offset?.toUpperCase().replace('UTC', 'Z'),
  };
}

/** Refuses a header such as `Start (UTC)`, whose times would otherwise be read in the project's zone. */
export function assertLocalTimeHeaders(headers: (string | undefined)[], timezone: string): void {
  const column = headers.find((header) => /\b(UTC|GMT)\b/i.test(header ?? ''));
  if (column) throw createImportError(FILE_MESSAGES.utcColumn(timezone), { column });
}

/** Returns the UTC timestamp. Refuses a wall-clock time that a clock change skips or repeats in `timezone`. */
export function convertToTimestamp({ date, time, offset = '' }: LocalTime, timezone: string): string {
  if (date === undefined) throw createImportError(CELL_MESSAGES.missingDate(time));
  const dateTime = DateTime.fromISO(`${date}T${time}${offset}`, { zone: getZone(timezone) });
  if (offset === '' && (dateTime.toFormat('HH:mm') !== time || dateTime.getPossibleOffsets().length > 1)) {
    throw createImportError(CELL_MESSAGES.clockChange(`${date} ${time}`));
  }
  return dateTime.toJSDate().toISOString();
}
