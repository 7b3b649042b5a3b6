import { DateTime } from 'luxon';
import type { Locale } from './locale';
import { getZone } from './time-zone';

const DATE_FORMAT = 'yyyy-MM-dd';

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

/** Formats a `YYYY-MM-DD` date as `8 Jan 2027`. */
export function formatDate(date: string, locale: Locale): string {
  return DateTime.fromISO(date, { zone: 'utc', locale }).toFormat('d LLL yyyy');
}

/** Formats an instant as `8 Jan 2027, 14:05` in `timezone`. */
export function formatTimestamp(timestamp: string, timezone: string, locale: Locale): string {
  return DateTime.fromISO(timestamp, { zone: getZone(timezone), locale }).toFormat('d LLL yyyy, HH:mm');
}

/** Formats minutes as `7 h 30 min`, which reads the same in both languages. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
