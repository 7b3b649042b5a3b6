import { defineTranslations } from '@field-reporting/domain/locale';

export const reports = defineTranslations({
  en: {
    savedOnPhone: 'Saved on this phone. It will be sent when there is coverage',
    sentAs: 'Sent as {{reportNumber}}',
    deleteTitle: 'Delete this report?',
    deleteMessage: 'It will be removed from this phone with its attachments. This cannot be undone.',
    notSent: 'Not sent',
    share: 'Share',
    shareFile: 'Share attachment {{number}} of {{total}}?',
    skip: 'Skip',
    shareFailed: 'The report could not be shared',
  },
  es: {
    savedOnPhone: 'Guardado en este móvil. Se enviará cuando haya cobertura',
    sentAs: 'Enviado como {{reportNumber}}',
    deleteTitle: '¿Eliminar este informe?',
    deleteMessage: 'Se borrará de este móvil con sus adjuntos. No se puede deshacer.',
    notSent: 'Sin enviar',
    share: 'Compartir',
    shareFile: '¿Compartir el adjunto {{number}} de {{total}}?',
    skip: 'Omitir',
    shareFailed: 'No se ha podido compartir el informe',
  },
});
