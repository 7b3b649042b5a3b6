import { DateTime } from 'luxon';
import type { Locale } from './locale';
import { getZone } from './time-zone';

const DATE_FORMAT = 'yyyy-MM-dd';

// luxon finds these names with Intl's formatToParts, which in Hermes on iOS makes every Spanish one "null".
const MONTH_NAMES: Record<Locale, string[]> = {
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  es: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sept', 'oct', 'nov', 'dic'],
};
const WEEKDAY_NAMES: Record<Locale, string[]> = {
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  es: ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'],
};

/** Returns the `YYYY-MM-DD` date on which `timestamp` falls in `timezone`. */
export function getProjectDate(timestamp: string, timezone: string): string {
  return DateTime.fromISO(timestamp, { zone: getZone(timezone) }).toFormat(DATE_FORMAT);
}

/** Returns the `HH:mm` wall-clock time of `timestamp` in `timezone`. */
export function getProjectTime(timestamp: string, timezone: string): string {
  return DateTime.fromISO(timestamp, { zone: getZone(timezone) }).toFormat('HH:mm');
}

/** Returns the UTC timestamp at which clocks in `timezone` show `date` and `time`. */
export function buildTimestamp(date: string, time: string, timezone: string): string {
  return DateTime.fromISO(`${date}T${time}`, { zone: getZone(timezone) })
    .toJSDate()
    .toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

/** Formats a `YYYY-MM-DD` date as `Friday`. */
export function formatWeekday(date: string, locale: Locale): string {
  return WEEKDAY_NAMES[locale][DateTime.fromISO(date, { zone: 'utc' }).weekday - 1] ?? '';
}

/** Formats a `YYYY-MM-DD` date as `Fri`. */
export function formatShortWeekday(date: string, locale: Locale): string {
  return formatWeekday(date, locale).slice(0, 3);
}

/** Formats a `YYYY-MM-DD` date as `8 Jan`. */
export function formatDayAndMonth(date: string, locale: Locale): string {
  const { day, month } = DateTime.fromISO(date, { zone: 'utc' });
  return `${day} ${MONTH_NAMES[locale][month - 1]}`;
}

/** Formats a `YYYY-MM-DD` date as `8 Jan 2027`. */
export function formatDate(date: string, locale: Locale): string {
  return `${formatDayAndMonth(date, locale)} ${date.slice(0, 4)}`;
}

/** Formats an instant as `8 Jan 2027, 14:05` in `timezone`. */
export function formatTimestamp(timestamp: string, timezone: string, locale: Locale): string {
  return `${formatDate(getProjectDate(timestamp, timezone), locale)}, ${getProjectTime(timestamp, timezone)}`;
}

/** Formats minutes as `7 h 30 min`, which reads the same in both languages. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
