import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language);
}
