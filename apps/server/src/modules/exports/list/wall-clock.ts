import { IANAZone } from 'luxon';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/**
 * Returns a function that formats an instant as `YYYY-MM-DD HH:mm` in `timezone`. Looking up an offset
 * costs more than the rest of an exported row, so it is done once a day, except when clocks change.
 */
export function createWallClockFormatter(timezone: string): (timestamp: string) => string {
  const zone = IANAZone.create(timezone);
  const offsetByDayIndex = new Map<number, number>();

  function getOffsetAtStartOfDay(dayIndex: number): number {
    const offsetMinutes = offsetByDayIndex.get(dayIndex) ?? zone.offset(dayIndex * DAY_MS);
    offsetByDayIndex.set(dayIndex, offsetMinutes);
    return offsetMinutes;
  }

  return (timestamp) => {
    const instantMs = Date.parse(timestamp);
    const dayIndex = Math.floor(instantMs / DAY_MS);
    const startOffset = getOffsetAtStartOfDay(dayIndex);
    const offsetMinutes = startOffset === getOffsetAtStartOfDay(dayIndex + 1) ? startOffset : zone.offset(instantMs);
    const isoText = new Date(instantMs + offsetMinutes * MINUTE_MS).toISOString();
    return isoText.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
  };
}
