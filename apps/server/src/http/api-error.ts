import type { ErrorResponse } from '@field-reporting/domain/errors';

/** An entry in a module's `errors.ts`: the stable code, the HTTP status and the users' text in each language. */
export interface ErrorDefinition {
  code: string;
  status: number;
  en: string;
  es: string;
}

type ErrorDetails = Pick<ErrorResponse['error'], 'fields' | 'currentRevision'>;

/** A refusal that the client is told about. `message` is technical English that names parameters and values. */
export class ApiError extends Error {
  constructor(
    readonly definition: ErrorDefinition,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
