import { isUniqueViolation } from '../../database/errors';
import { ApiError, type ErrorDefinition } from '../../http/api-error';

export const EMAIL_TAKEN: ErrorDefinition = {
  code: 'email_taken',
  status: 409,
  en: 'Another account already has this e-mail address.',
  es: 'Otra cuenta ya tiene este correo.',
};

export const NAME_TAKEN: ErrorDefinition = {
  code: 'name_taken',
  status: 409,
  en: 'This name is already in use in this project. Check the archived items too.',
  es: 'Este nombre ya se usa en este proyecto. Revisa también los elementos archivados.',
};

export const LAST_ADMIN: ErrorDefinition = {
  code: 'last_admin',
  status: 409,
  en: 'The organisation needs at least one admin. Make someone else an admin first.',
  es: 'La organización necesita al menos un administrador. Nombra antes a otra persona.',
};

export const NOT_IN_PROJECT: ErrorDefinition = {
  code: 'not_in_project',
  status: 422,
  en: 'A person, location, checklist or point that this names is no longer in the project.',
  es: 'Una persona, ubicación, lista de comprobación o punto indicado ya no está en el proyecto.',
};

/** Returns a `catch` handler that reports a violated unique index as `definition`. */
export function handleDuplicate(definition: ErrorDefinition, message: string): (error: unknown) => never {
  return (error) => {
    throw isUniqueViolation(error) ? new ApiError(definition, message) : error;
  };
}
