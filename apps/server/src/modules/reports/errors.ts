import type { ErrorDefinition } from '../../http/api-error';

export const REVISION_CONFLICT: ErrorDefinition = {
  code: 'revision_conflict',
  status: 409,
  en: 'The server has another version of this report. Edit it and submit it again.',
  es: 'El servidor tiene otra versión de este informe. Edítalo y envíalo de nuevo.',
};

export const REPORT_ID_IN_USE: ErrorDefinition = {
  code: 'report_id_in_use',
  status: 403,
  en: 'This report belongs to another person or project.',
  es: 'Este informe pertenece a otra persona u otro proyecto.',
};

export const UNKNOWN_REFERENCE: ErrorDefinition = {
  code: 'unknown_reference',
  status: 422,
  en: 'This report names a location, person or inspection point that is not in this project.',
  es: 'Este informe cita una ubicación, persona o punto de inspección que no está en este proyecto.',
};
