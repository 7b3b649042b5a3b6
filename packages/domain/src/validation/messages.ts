import { defineTranslations, resolveLocale } from '../locale';

const MESSAGES = defineTranslations({
  en: {
    required: 'Fill in this field',
    chooseOne: 'Choose one',
    chooseAtLeastOne: 'Choose at least one',
    tooShort: 'Write at least {{limit}} characters',
    tooLong: 'Write at most {{limit}} characters',
    tooMany: 'At most {{limit}} are allowed',
    tooSmall: 'Enter {{limit}} or more',
    tooLarge: 'Enter {{limit}} or less',
    repeated: 'An item appears twice',
    wholeNumber: 'Enter a whole number',
    decimalNumber: 'Enter a number such as 7.5 or 1250, with at most two decimals',
    date: 'Choose a date',
    time: 'Choose a time',
    email: 'Enter an e-mail address such as name@company.com',
    signInCode: 'Enter the six digits',
    inFuture: 'This cannot be in the future',
    severity: 'Choose a severity from 1 to 5',
    locationOrGps: 'Choose a location or use your GPS position',
    endBeforeStart: 'The end must be later than the start. For a night shift, turn on “Ends next day”',
    shiftTooLong: 'This is more than 24 hours. Turn off “Ends next day” or change the times',
    breakTooLong: 'The break must be shorter than the time between start and end',
    pointPending: 'This point has no result yet',
  },
  es: {
    required: 'Rellena este campo',
    chooseOne: 'Elige una opción',
    chooseAtLeastOne: 'Elige al menos una opción',
    tooShort: 'Escribe al menos {{limit}} caracteres',
    tooLong: 'Escribe como máximo {{limit}} caracteres',
    tooMany: 'Se admiten {{limit}} como máximo',
    tooSmall: 'Indica {{limit}} o más',
    tooLarge: 'Indica {{limit}} o menos',
    repeated: 'Hay un elemento repetido',
    wholeNumber: 'Indica un número entero',
    decimalNumber: 'Indica un número como 7,5 o 1250, con dos decimales como máximo',
    date: 'Elige una fecha',
    time: 'Elige una hora',
    email: 'Escribe un correo como nombre@empresa.com',
    signInCode: 'Escribe los seis dígitos',
    inFuture: 'No puede estar en el futuro',
    severity: 'Elige una gravedad de 1 a 5',
    locationOrGps: 'Elige una ubicación o usa tu posición GPS',
    endBeforeStart: 'El fin debe ser posterior al inicio. Si es turno de noche, activa «Termina al día siguiente»',
    shiftTooLong: 'Son más de 24 horas. Desactiva «Termina al día siguiente» o cambia las horas',
    breakTooLong: 'El descanso debe ser menor que el tiempo entre inicio y fin',
    pointPending: 'Este punto aún no tiene resultado',
  },
});

export type ValidationMessage = (issue: { lang?: string | undefined }) => string;

/** Returns a valibot message that follows the `lang` option of the parse call. */
export function createMessage(key: keyof typeof MESSAGES.en, limit?: number): ValidationMessage {
  return (issue) => MESSAGES[resolveLocale(issue.lang)][key].replace('{{limit}}', String(limit));
}
