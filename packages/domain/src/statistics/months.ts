import { DateTime } from 'luxon';
import * as v from 'valibot';
import type { Locale } from '../locale';
import { createMessage } from '../validation/messages';

/** A calendar month, `YYYY-MM`. */
export const MonthSchema = v.pipe(
  v.string(createMessage('date')),
  v.regex(/^2\d{3}-(0[1-9]|1[0-2])$/, createMessage('date')),
);

function parseMonth(month: string, locale: Locale = 'en'): DateTime {
  return DateTime.fromISO(month, { zone: 'utc', locale });
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYearOfMonth(month: string): string {
  return month.slice(0, 'YYYY'.length);
}

export function addMonths(month: string, monthCount: number): string {
  return parseMonth(month).plus({ months: monthCount }).toFormat('yyyy-MM');
}

export function getLastDateOfMonth(month: string): string {
  return parseMonth(month).endOf('month').toFormat('yyyy-MM-dd');
}

/** Formats a month as `January 2027`. */
export function formatMonth(month: string, locale: Locale): string {
  const text = parseMonth(month, locale).toFormat('LLLL yyyy');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a month as `Jan`. */
export function formatShortMonth(month: string, locale: Locale): string {
  return parseMonth(month, locale).toFormat('LLL');
}
