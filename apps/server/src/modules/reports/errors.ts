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

export const DAILY_REPORT_EXISTS: ErrorDefinition = {
  code: 'daily_report_exists',
  status: 409,
  en: 'You have already sent a daily HSE report for this date.',
  es: 'Ya has enviado un parte diario HSE para esta fecha.',
};

export const ATTACHMENTS_MISMATCH: ErrorDefinition = {
  code: 'attachments_mismatch',
  status: 422,
  en: 'Each attachment of an inspection must belong to one of its points.',
  es: 'Cada adjunto de una inspección debe pertenecer a uno de sus puntos.',
};

export const REPORT_NOT_REPLACEABLE: ErrorDefinition = {
  code: 'report_not_replaceable',
  status: 409,
  en: 'The original report has already been corrected. Add anything new to that correction as a comment, then delete this one.',
  es: 'El informe original ya se ha corregido. Añade lo que falte a esa corrección como comentario y elimina esta.',
};

export const REPORT_NOT_FOUND: ErrorDefinition = {
  code: 'report_not_found',
  status: 404,
  en: 'This report was not found, or your role does not allow you to read it.',
  es: 'No se ha encontrado este informe, o tu rol no permite leerlo.',
};
