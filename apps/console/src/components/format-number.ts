import type { Locale } from '@field-reporting/domain/locale';

/** A missing value shows as a dash, never as 0. */
export function formatNumber(value: number | null, locale: Locale, decimalCount: number): string {
  return (
    value?.toLocaleString(locale, { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount }) ?? '–'
  );
}
