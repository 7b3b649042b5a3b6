export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** Maps a language tag or an Accept-Language value, such as `gl-ES,es;q=0.8`, to the first locale in it. */
export function resolveLocale(languageTag: string | undefined): Locale {
  const language = /(?:^|,) *(en|es)/i.exec(languageTag ?? '')?.[1];
  return language?.toLowerCase() === 'es' ? 'es' : 'en';
}

/** Makes a key that is missing from either language a type error. */
export function defineTranslations<Texts>(translations: { en: Texts; es: NoInfer<Texts> }): Record<Locale, Texts> {
  return translations;
}
