import type { ErrorDefinition } from '../../http/api-error';

export const IMPORT_REFUSED: ErrorDefinition = {
  code: 'import_refused',
  status: 422,
  en: 'Nothing was imported, because the file has errors.',
  es: 'No se ha importado nada porque el archivo tiene errores.',
};
