import { defineTranslations } from '@field-reporting/domain/locale';

export const home = defineTranslations({
  en: { reportEvent: 'Report an event', unsent: '{{count}} unsent' },
  es: { reportEvent: 'Notificar un suceso', unsent: '{{count}} sin enviar' },
});
