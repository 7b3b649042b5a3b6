import { defineTranslations } from '@field-reporting/domain/locale';

export const signIn = defineTranslations({
  en: {
    title: 'Sign in',
    emailMessage: 'Use the address that your organisation gave you. We will send a code to it.',
    email: 'Organisation e-mail',
    continue: 'Continue',
    codeTitle: 'Check your e-mail',
    codeMessage: 'We sent a six-digit code to {{email}}. It is valid for 10 minutes.',
    code: 'Sign-in code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    changeEmail: 'Change e-mail',
    connectionNeeded: 'Connection needed to sign in',
    unavailable: 'Sign-in service unavailable, try later',
    sessionEnded: 'Sign in again to send your reports. They are safe on this phone.',
  },
  es: {
    title: 'Iniciar sesión',
    emailMessage: 'Usa la dirección que te ha dado tu organización. Te enviaremos un código.',
    email: 'Correo de la organización',
    continue: 'Continuar',
    codeTitle: 'Mira tu correo',
    codeMessage: 'Hemos enviado un código de seis dígitos a {{email}}. Es válido durante 10 minutos.',
    code: 'Código de acceso',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
    changeEmail: 'Cambiar correo',
    connectionNeeded: 'Se necesita conexión para iniciar sesión',
    unavailable: 'Servicio de acceso no disponible, inténtalo más tarde',
    sessionEnded: 'Vuelve a iniciar sesión para enviar tus informes. Siguen en este móvil.',
  },
});
