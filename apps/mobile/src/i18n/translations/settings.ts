import { defineTranslations } from '@field-reporting/domain/locale';

export const settings = defineTranslations({
  en: {
    language: 'Language',
    deviceLanguage: 'Automatic',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    windUnit: 'Wind speed',
    windUnits: { mps: 'm/s', knots: 'Knots', kmh: 'km/h' },
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You will need coverage to sign in again.',
    unsentTitle_one: 'You have 1 unsent item',
    unsentTitle_other: 'You have {{count}} unsent items',
    unsentMessage: 'Unsent work stays on this phone, but is not sent until you sign in again.',
  },
  es: {
    language: 'Idioma',
    deviceLanguage: 'Automático',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    windUnit: 'Velocidad del viento',
    windUnits: { mps: 'm/s', knots: 'Nudos', kmh: 'km/h' },
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Necesitarás cobertura para volver a entrar.',
    unsentTitle_one: 'Tienes 1 elemento sin enviar',
    unsentTitle_other: 'Tienes {{count}} elementos sin enviar',
    unsentMessage: 'Lo pendiente se queda en este móvil, pero no se enviará hasta que vuelvas a iniciar sesión.',
  },
});
