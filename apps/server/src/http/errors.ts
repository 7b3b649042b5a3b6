import type { ErrorDefinition } from './api-error';

export const BAD_REQUEST: ErrorDefinition = {
  code: 'bad_request',
  status: 400,
  en: 'The server could not read this request.',
  es: 'El servidor no ha podido leer esta solicitud.',
};

export const FORBIDDEN: ErrorDefinition = {
  code: 'forbidden',
  status: 403,
  en: 'Your role does not allow this.',
  es: 'Tu rol no permite hacer esto.',
};

export const NOT_FOUND: ErrorDefinition = {
  code: 'not_found',
  status: 404,
  en: 'This item was not found.',
  es: 'No se ha encontrado este elemento.',
};

export const VALIDATION_FAILED: ErrorDefinition = {
  code: 'validation_failed',
  status: 422,
  en: 'Some fields are not valid.',
  es: 'Algunos campos no son válidos.',
};

export const INTERNAL_ERROR: ErrorDefinition = {
  code: 'internal_error',
  status: 500,
  en: 'The server had a problem. Try again later.',
  es: 'El servidor ha tenido un problema. Inténtalo más tarde.',
};
