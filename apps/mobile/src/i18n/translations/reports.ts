import { defineTranslations } from '@field-reporting/domain/locale';

export const reports = defineTranslations({
  en: {
    savedOnPhone: 'Saved on this phone. It will be sent when there is coverage',
    sentAs: 'Sent as {{reportNumber}}',
  },
  es: {
    savedOnPhone: 'Guardado en este móvil. Se enviará cuando haya cobertura',
    sentAs: 'Enviado como {{reportNumber}}',
  },
});
