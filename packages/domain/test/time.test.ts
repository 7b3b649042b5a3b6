import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { LOCALES } from '../src/locale';
import { addDays, formatDate, formatShortWeekday, formatWeekday } from '../src/time';

test.each(LOCALES)("names each day of a year in %s as Node's Intl does", (locale) => {
  const dates = Array.from({ length: 365 }, (_, dayIndex) => addDays('2027-01-01', dayIndex));

  const texts = dates.map(
    (date) => `${formatWeekday(date, locale)} ${formatShortWeekday(date, locale)} ${formatDate(date, locale)}`,
  );

  expect(texts).toEqual(dates.map((date) => DateTime.fromISO(date, { locale }).toFormat('cccc ccc d LLL yyyy')));
});
