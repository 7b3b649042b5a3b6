import type { ErrorDefinition } from '../../http/api-error';

export const ACCOUNT_NOT_FOUND: ErrorDefinition = {
  code: 'account_not_found',
  status: 404,
  en: 'No account for this organisation',
  es: 'No hay ninguna cuenta para esta organización',
};

export const INVALID_CODE: ErrorDefinition = {
  code: 'invalid_code',
  status: 401,
  en: 'This code is wrong or has expired. Check it, or ask for a new one.',
  es: 'El código no es correcto o ha caducado. Revísalo o pide otro.',
};

export const UNAUTHENTICATED: ErrorDefinition = {
  code: 'unauthenticated',
  status: 401,
  en: 'Sign in again.',
  es: 'Vuelve a iniciar sesión.',
};

export const NOT_A_MEMBER: ErrorDefinition = {
  code: 'not_a_member',
  status: 403,
  en: 'You are not a member of this project. Ask your administrator for access.',
  es: 'No eres miembro de este proyecto. Pide acceso a tu administrador.',
};

export const TOO_MANY_CODES: ErrorDefinition = {
  code: 'too_many_codes',
  status: 429,
  en: 'Several codes have been sent already. Use the latest one, or ask again in 15 minutes.',
  es: 'Ya se han enviado varios códigos. Usa el último o pide otro dentro de 15 minutos.',
};

export const SIGN_IN_LOCKED: ErrorDefinition = {
  code: 'sign_in_locked',
  status: 429,
  en: 'Too many wrong codes. Ask your administrator to unlock your account, or try again in 24 hours.',
  es: 'Demasiados códigos incorrectos. Pide a tu administrador que desbloquee tu cuenta o inténtalo dentro de 24 horas.',
};

export const MAIL_UNAVAILABLE: ErrorDefinition = {
  code: 'mail_unavailable',
  status: 503,
  en: 'Sign-in service unavailable, try later',
  es: 'Servicio de acceso no disponible, inténtalo más tarde',
};
