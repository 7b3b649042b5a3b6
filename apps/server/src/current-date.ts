import { getProjectDate } from '@field-reporting/domain/time';

/** Returns today's `YYYY-MM-DD` date in `timezone`. */
export function getCurrentDate(timezone: string): string {
  return getProjectDate(new Date().toISOString(), timezone);
}
