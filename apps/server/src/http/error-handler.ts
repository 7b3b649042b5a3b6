import type { ErrorResponse } from '@field-reporting/domain/errors';
import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import type { FastifyError } from 'fastify';
import { ApiError } from './api-error';
import { BAD_REQUEST, INTERNAL_ERROR, NOT_FOUND, VALIDATION_FAILED } from './errors';
import { type App, ValidationError } from './validation';

function convertToApiError(error: FastifyError | ApiError | ValidationError, locale: Locale): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) {
    const message = Object.entries(error.getFieldErrors('en'))
      .map(([path, text]) => `${path}: ${text}`)
      .join('; ');
    return new ApiError(VALIDATION_FAILED, message, { fields: error.getFieldErrors(locale) });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError({ ...BAD_REQUEST, status: error.statusCode }, error.message);
  }
  return new ApiError(INTERNAL_ERROR, 'Internal server error');
}

export function registerErrorHandler(app: App): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError(NOT_FOUND, `No ${request.method} route has this path`);
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const locale = resolveLocale(request.headers['accept-language']);
    const { definition, message, details } = convertToApiError(error, locale);
    if (definition.status >= 500) request.log.error(error);
    const body: ErrorResponse = {
      error: { code: definition.code, message, userMessage: definition[locale], ...details },
    };
    return reply.code(definition.status).send(body);
  });
}
