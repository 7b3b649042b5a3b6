import { getZone } from '@field-reporting/domain/time-zone';

const MINUTE_MS = 60_000;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatUtcFields(date: Date): string {
  const dateText = `${date.getUTCFullYear()}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
  return `${dateText} ${padNumber(date.getUTCHours())}:${padNumber(date.getUTCMinutes())}`;
}

/** Returns a function that formats an instant as `YYYY-MM-DD HH:mm` in `timezone`, several times faster than luxon. */
export function createWallClockFormatter(timezone: string): (instantMs: number) => string {
  const zone = getZone(timezone);
  return (instantMs) => formatUtcFields(new Date(instantMs + zone.offset(instantMs) * MINUTE_MS));
}
