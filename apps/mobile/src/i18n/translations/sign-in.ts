import { defineTranslations } from '@field-reporting/domain/locale';

export const signIn = defineTranslations({
  en: { email: 'Organisation e-mail', continue: 'Continue', code: 'Sign-in code' },
  es: { email: 'Correo de la organización', continue: 'Continuar', code: 'Código de acceso' },
});
