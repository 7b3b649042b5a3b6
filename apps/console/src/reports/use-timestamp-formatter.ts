import { formatTimestamp } from '@field-reporting/domain/time';
import { useProject } from '../api/viewer';
import { useLocale } from '../i18n/use-locale';

/** Formats in the project's time zone and the user's language. */
export function useTimestampFormatter(): (timestamp: string) => string {
  const { timezone } = useProject();
  const locale = useLocale();
  return (timestamp) => formatTimestamp(timestamp, timezone, locale);
}
