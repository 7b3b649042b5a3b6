import { defineTranslations, resolveLocale } from '../locale';
import type { ValidationMessage } from '../validation/messages';

const MESSAGES = defineTranslations({
  en: {
    adminNeedsEmail: 'An admin needs an e-mail address to sign in',
    number: 'Enter a number',
    coordinate: 'Enter decimal degrees, such as 53.25 or -1.38',
    bothCoordinates: 'Enter both latitude and longitude, or neither',
    timezone: 'Choose a time zone, such as Europe/London',
    phone: 'Enter a phone number, such as +44 20 7946 0000',
    returnBeforeDeparture: 'The return must be later than the departure',
    minAboveMax: 'The minimum cannot be above the maximum',
    noPoints: 'Add at least one point',
  },
  es: {
    adminNeedsEmail: 'Un administrador necesita un correo para iniciar sesión',
    number: 'Indica un número',
    coordinate: 'Indica grados decimales, como 53,25 o -1,38',
    bothCoordinates: 'Indica la latitud y la longitud, o ninguna de las dos',
    timezone: 'Elige una zona horaria, como Europe/Madrid',
    phone: 'Escribe un teléfono, como +34 900 000 000',
    returnBeforeDeparture: 'El regreso debe ser posterior a la salida',
    minAboveMax: 'La mínima no puede superar la máxima',
    noPoints: 'Añade al menos un punto',
  },
});

/** Returns a valibot message that follows the `lang` option of the parse call. */
export function createAdminMessage(key: keyof typeof MESSAGES.en): ValidationMessage {
  return (issue) => MESSAGES[resolveLocale(issue.lang)][key];
}
