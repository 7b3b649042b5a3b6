import type { User } from '@field-reporting/domain/auth';
import { defineTranslations } from '@field-reporting/domain/locale';
import type { Mail } from '../../mail/mailer';

const TEXTS = defineTranslations({
  en: {
    subject: 'Your Field Reporting sign-in code',
    greeting: (name: string) => `Hello ${name},`,
    instruction: 'Enter this code to sign in to Field Reporting:',
    validity: (minutes: number) => `It works once, within ${minutes} minutes. Do not share it with anyone.`,
    notRequested: 'If you did not ask for a code, you can ignore this message.',
  },
  es: {
    subject: 'Tu código de acceso a Field Reporting',
    greeting: (name: string) => `Hola, ${name}:`,
    instruction: 'Escribe este código para iniciar sesión en Field Reporting:',
    validity: (minutes: number) => `Sirve una sola vez y caduca en ${minutes} minutos. No lo compartas con nadie.`,
    notRequested: 'Si no has pedido ningún código, puedes ignorar este mensaje.',
  },
});

/** The subject ends with the code, so that a phone's notification shows it. */
export function buildSignInMail(user: User, code: string, lifetimeMinutes: number): Mail {
  const { subject, greeting, instruction, validity, notRequested } = TEXTS[user.locale];
  const paragraphs = [greeting(user.displayName), instruction, code, validity(lifetimeMinutes), notRequested];
  return { to: user.email, subject: `${subject}: ${code}`, text: paragraphs.join('\n\n') };
}
