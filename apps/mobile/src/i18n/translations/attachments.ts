import { defineTranslations } from '@field-reporting/domain/locale';

export const attachments = defineTranslations({ en: {}, es: {} });
