import type { ErrorResponse } from '@field-reporting/domain/errors';
import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { describeInvalidInput } from './describe-invalid-input';
import { BAD_REQUEST, BODY_TOO_LARGE, INTERNAL_ERROR, NOT_FOUND } from './errors';
import { type App, ValidationError } from './validation';

function convertToApiError(
  error: FastifyError | ApiError | ValidationError,
  request: FastifyRequest,
  locale: Locale,
): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) {
    return describeInvalidInput(error, locale, Number(request.headers['content-length'] ?? Infinity));
  }
  if (error.statusCode === BODY_TOO_LARGE.status) {
    return new ApiError(BODY_TOO_LARGE, `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError({ ...BAD_REQUEST, status: error.statusCode }, error.message);
  }
  return new ApiError(INTERNAL_ERROR, `Internal server error in request ${request.id}`);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const locale = resolveLocale(request.headers['accept-language']);
  const { definition, message, details } = convertToApiError(error, request, locale);
  // A refusal's message can quote what the user wrote, so only its code is logged.
  if (definition.status >= 500) request.log.error(error);
  else request.log.info({ code: definition.code }, 'request refused');

  const body: ErrorResponse = {
    error: { code: definition.code, message, userMessage: definition[locale], ...details },
  };
  reply.code(definition.status).send(body);
}

export function registerErrorHandler(app: App): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError(NOT_FOUND, `No ${request.method} route has this path`);
  });
  app.setErrorHandler(sendError);
}
