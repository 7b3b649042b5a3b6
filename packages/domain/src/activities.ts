import type { PlannedActivity } from './plans';
import { crossesMidnight } from './reports/work-log';
import { addDays, getProjectDate, getProjectTime } from './time';

/** True for today's activities, and for yesterday's night shift until it ends. */
export function isCurrentActivity(
  { date, startTime, endTime }: Pick<PlannedActivity, 'date' | 'startTime' | 'endTime'>,
  now: string,
  timezone: string,
): boolean {
  const today = getProjectDate(now, timezone);
  const endsToday = crossesMidnight({ startTime, endTime }) && addDays(date, 1) === today;
  return date === today || (endsToday && getProjectTime(now, timezone) < endTime);
}
