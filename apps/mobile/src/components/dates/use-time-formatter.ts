import { getProjectDate, getProjectTime } from '@field-reporting/domain/time';
import { useProject } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useDayFormatter } from './use-day-formatter';

/** Returns a function that formats a timestamp as "14:05", and adds the day unless that is today. */
export function useTimeFormatter(): (timestamp: string) => string {
  const { timezone } = useProject();
  const today = useToday();
  const formatDay = useDayFormatter();
  return (timestamp) => {
    const date = getProjectDate(timestamp, timezone);
    const time = getProjectTime(timestamp, timezone);
    return date === today ? time : `${time} (${formatDay(date)})`;
  };
}
