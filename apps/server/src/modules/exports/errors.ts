import type { ErrorDefinition } from '../../http/api-error';

export const MAX_XLSX_ROW_COUNT = 50_000;

export const EXPORT_TOO_LARGE: ErrorDefinition = {
  code: 'export_too_large',
  status: 422,
  en: `This list is too large for an Excel export, which holds up to ${MAX_XLSX_ROW_COUNT.toLocaleString('en')} rows. Narrow the filters, or export it as CSV.`,
  es: `Esta lista es demasiado grande para exportarla a Excel, con un máximo de ${MAX_XLSX_ROW_COUNT.toLocaleString('es')} filas. Ajusta los filtros o expórtala como CSV.`,
};
