import { defineTranslations } from '@field-reporting/domain/locale';

export const inspections = defineTranslations({ en: {}, es: {} });
