import { FOLLOW_UP_LABELS } from '@field-reporting/domain/follow-up/labels';
import { LABELS } from '@field-reporting/domain/labels';
import { type Locale, LOCALES } from '@field-reporting/domain/locale';
import { createInstance, type i18n as I18n } from 'i18next';
import { attachments } from './translations/attachments';
import { common } from './translations/common';
import { followUp } from './translations/follow-up';
import { forms } from './translations/forms';
import { home } from './translations/home';
import { inspections } from './translations/inspections';
import { projects } from './translations/projects';
import { reports } from './translations/reports';
import { settings } from './translations/settings';
import { signIn } from './translations/sign-in';
import { uploads } from './translations/uploads';

export const TRANSLATIONS = {
  labels: LABELS,
  followUpLabels: FOLLOW_UP_LABELS,
  attachments,
  common,
  followUp,
  forms,
  home,
  inspections,
  projects,
  reports,
  settings,
  signIn,
  uploads,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof TRANSLATIONS]: (typeof TRANSLATIONS)[Feature]['en'] } };
  }
}

export async function createI18n(locale: Locale): Promise<I18n> {
  const i18n = createInstance();
  // React Native renders text as text, so values need no HTML escaping.
  await i18n.init({ lng: locale, resources: {}, interpolation: { escapeValue: false } });
  for (const language of LOCALES) {
    const texts = Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([feature, translations]) => [feature, translations[language]]),
    );
    i18n.addResourceBundle(language, 'translation', texts);
  }
  return i18n;
}
