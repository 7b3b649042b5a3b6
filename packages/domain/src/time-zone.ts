import { IANAZone, type Zone } from 'luxon';

const DAY_MS = 24 * 60 * 60_000;
const MAX_CACHED_DAY_COUNT = 10_000;

/** luxon asks Intl for every offset, which is slow. This zone asks once per day, except on a day when clocks change. */
class CachingZone extends IANAZone {
  private readonly offsetByDayIndex = new Map<number, number>();

  private getOffsetAtStartOfDay(dayIndex: number): number {
    if (this.offsetByDayIndex.size > MAX_CACHED_DAY_COUNT) this.offsetByDayIndex.clear();
    const offsetMinutes = this.offsetByDayIndex.get(dayIndex) ?? super.offset(dayIndex * DAY_MS);
    this.offsetByDayIndex.set(dayIndex, offsetMinutes);
    return offsetMinutes;
  }

  override offset(instantMs: number): number {
    const dayIndex = Math.floor(instantMs / DAY_MS);
    const startOffset = this.getOffsetAtStartOfDay(dayIndex);
    return startOffset === this.getOffsetAtStartOfDay(dayIndex + 1) ? startOffset : super.offset(instantMs);
  }
}

const zoneByName = new Map<string, Zone>();

/** Returns the luxon zone for an IANA name such as `Europe/London`. */
export function getZone(timezone: string): Zone {
  const zone = zoneByName.get(timezone) ?? new CachingZone(timezone);
  zoneByName.set(timezone, zone);
  return zone;
}
