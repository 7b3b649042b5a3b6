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

export const BODY_TOO_LARGE: ErrorDefinition = {
  code: 'body_too_large',
  status: 413,
  en: 'This is too large for the server. Shorten it, or send it in parts.',
  es: 'Es demasiado grande para el servidor. Acórtalo o envíalo por partes.',
};

export const RATE_LIMITED: ErrorDefinition = {
  code: 'rate_limited',
  status: 429,
  en: 'Too many requests. Wait a few minutes and try again.',
  es: 'Demasiadas solicitudes. Espera unos minutos e inténtalo de nuevo.',
};

export const SERVICE_UNAVAILABLE: ErrorDefinition = { ...INTERNAL_ERROR, code: 'service_unavailable', status: 503 };
