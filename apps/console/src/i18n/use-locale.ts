import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import { useTranslation } from 'react-i18next';

/** Each language is named in itself, so that it can be found from the other. */
export const LOCALE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language);
}
