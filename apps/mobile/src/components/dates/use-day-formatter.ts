import { capitalizeFirstLetter } from '@field-reporting/domain/text';
import { addDays, formatDate, formatDayAndMonth, formatShortWeekday } from '@field-reporting/domain/time';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useToday } from '../../state/use-now';

/** Returns a function that formats a `YYYY-MM-DD` date as "Today", "Yesterday", "Tomorrow" or "Fri 8 Jan". */
export function useDayFormatter(): (date: string) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  return (date) => {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    const dateText = isCurrentYear ? formatDayAndMonth(date, locale) : formatDate(date, locale);
    return `${capitalizeFirstLetter(formatShortWeekday(date, locale))} ${dateText}`;
  };
}
