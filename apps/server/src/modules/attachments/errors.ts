import type { ErrorDefinition } from '../../http/api-error';

export const ATTACHMENT_MISSING: ErrorDefinition = {
  code: 'attachment_missing',
  status: 409,
  en: 'An attachment has not reached the server yet.',
  es: 'Un adjunto aún no ha llegado al servidor.',
};
