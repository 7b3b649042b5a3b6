import type { ErrorDefinition } from '../../http/api-error';

export const ENTRY_CONFLICT: ErrorDefinition = {
  code: 'entry_conflict',
  status: 409,
  en: 'An earlier version of this change was already saved. Check the report’s history.',
  es: 'Ya se guardó una versión anterior de este cambio. Revisa el historial del informe.',
};

export const REPORT_REVISED: ErrorDefinition = {
  code: 'report_revised',
  status: 409,
  en: 'The author changed this report after you read it. Review the new version.',
  es: 'El autor cambió este informe después de que lo leyeras. Revisa la nueva versión.',
};

export const STATUS_CONFLICT: ErrorDefinition = {
  code: 'status_conflict',
  status: 409,
  en: 'The report’s current status does not allow this. Open the report to see what has changed.',
  es: 'El estado actual del informe no permite hacer esto. Abre el informe para ver qué ha cambiado.',
};

export const ACTIONS_UNFINISHED: ErrorDefinition = {
  code: 'actions_unfinished',
  status: 409,
  en: 'This report can be closed once all its corrective actions are verified.',
  es: 'Este informe se podrá cerrar cuando todas sus acciones correctivas estén verificadas.',
};

export const HISTORY_FULL: ErrorDefinition = {
  code: 'history_full',
  status: 409,
  en: 'This report has reached its limit of comments.',
  es: 'Este informe ha alcanzado su límite de comentarios.',
};

export const UNKNOWN_OWNER: ErrorDefinition = {
  code: 'unknown_owner',
  status: 422,
  en: 'The owner must be a current member of this project.',
  es: 'El responsable debe ser un miembro actual de este proyecto.',
};

export const ACTION_NOT_FOUND: ErrorDefinition = {
  code: 'action_not_found',
  status: 404,
  en: 'This action was not found.',
  es: 'No se ha encontrado esta acción.',
};

export const ACTION_REASSIGNED: ErrorDefinition = {
  code: 'action_reassigned',
  status: 409,
  en: 'This action has been given to someone else. Tell QHSSE staff what you did.',
  es: 'Esta acción se ha asignado a otra persona. Cuenta al personal de QHSSE lo que hiciste.',
};

export const ACTION_FINISHED: ErrorDefinition = {
  code: 'action_finished',
  status: 409,
  en: 'This action has already been verified or cancelled. Nothing more is needed.',
  es: 'Esta acción ya se ha verificado o cancelado. No hace falta nada más.',
};

export const ACTION_CHANGED: ErrorDefinition = {
  code: 'action_changed',
  status: 409,
  en: 'This action changed after you read it. Review it again.',
  es: 'Esta acción cambió después de que la leyeras. Revísala de nuevo.',
};

export const DATE_TAKEN: ErrorDefinition = {
  code: 'date_taken',
  status: 409,
  en: 'The author has sent another daily HSE report for this date. Void that one first.',
  es: 'El autor ha enviado otro parte diario HSE para esta fecha. Anula ese primero.',
};
