import { FOLLOW_UP_LABELS } from '@field-reporting/domain/follow-up/labels';
import { LABELS } from '@field-reporting/domain/labels';
import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { change } from './translations/change';
import { common } from './translations/common';
import { imports } from './translations/imports';
import { checklists, inspections } from './translations/inspections';
import { accessLog, members, people } from './translations/people';
import { locations, projects } from './translations/projects';
import { report } from './translations/report';
import { reportList } from './translations/report-list';
import { activities, manifests, weather } from './translations/schedule';
import { navigation, signIn } from './translations/shell';
import { statistics } from './translations/statistics';

const LOCALE_STORAGE_KEY = 'locale';

const TRANSLATIONS = {
  labels: LABELS,
  followUp: FOLLOW_UP_LABELS,
  accessLog,
  activities,
  change,
  checklists,
  common,
  imports,
  inspections,
  locations,
  manifests,
  members,
  navigation,
  people,
  projects,
  report,
  reportList,
  signIn,
  statistics,
  weather,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof TRANSLATIONS]: (typeof TRANSLATIONS)[Feature]['en'] } };
  }
}

function collectTexts(locale: Locale): ResourceLanguage {
  const entries = Object.entries(TRANSLATIONS).map(([feature, texts]) => [feature, texts[locale]] as const);
  return { translation: Object.fromEntries(entries) };
}

/** Starts in the language last used in this browser, or else in the browser's own. */
export function createI18n(): I18n {
  const i18n = createInstance();
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
    localStorage.setItem(LOCALE_STORAGE_KEY, language);
  });
  void i18n.init({
    lng: resolveLocale(localStorage.getItem(LOCALE_STORAGE_KEY) ?? navigator.language),
    resources: { en: collectTexts('en'), es: collectTexts('es') },
    // React renders text as text, so values need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
