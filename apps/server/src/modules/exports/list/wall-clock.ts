import { IANAZone } from 'luxon';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatUtcFields(date: Date): string {
  const dateText = `${date.getUTCFullYear()}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
  return `${dateText} ${padNumber(date.getUTCHours())}:${padNumber(date.getUTCMinutes())}`;
}

/**
 * Returns a function that formats an instant as `YYYY-MM-DD HH:mm` in `timezone`. Looking up an offset
 * costs more than the rest of an exported row, so it is done once a day, except when clocks change.
 */
export function createWallClockFormatter(timezone: string): (instantMs: number) => string {
  const zone = IANAZone.create(timezone);
  const offsetByDayIndex = new Map<number, number>();

  function getOffsetAtStartOfDay(dayIndex: number): number {
    const offsetMinutes = offsetByDayIndex.get(dayIndex) ?? zone.offset(dayIndex * DAY_MS);
    offsetByDayIndex.set(dayIndex, offsetMinutes);
    return offsetMinutes;
  }

  return (instantMs) => {
    const dayIndex = Math.floor(instantMs / DAY_MS);
    const startOffset = getOffsetAtStartOfDay(dayIndex);
    const offsetMinutes = startOffset === getOffsetAtStartOfDay(dayIndex + 1) ? startOffset : zone.offset(instantMs);
    return formatUtcFields(new Date(instantMs + offsetMinutes * MINUTE_MS));
  };
}
