export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** Maps a language tag or an Accept-Language value, such as `es-ES,en;q=0.8`, to a locale. */
export function resolveLocale(languageTag: string | undefined): Locale {
  return languageTag?.toLowerCase().startsWith('es') ? 'es' : 'en';
}

/** Makes a key that is missing from either language a type error. */
export function defineTranslations<Texts>(translations: { en: Texts; es: NoInfer<Texts> }): Record<Locale, Texts> {
  return translations;
}
