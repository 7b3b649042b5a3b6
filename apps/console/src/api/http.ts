import { ErrorResponseSchema, type ErrorResponse } from '@field-reporting/domain/errors';
import type { FieldErrors } from '@field-reporting/domain/validation/field-errors';
import * as v from 'valibot';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A refusal in our server's error format. `message` is its text for users. */
export class RequestError extends Error {
  readonly code: string;
  readonly fields: FieldErrors;

  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.error.userMessage);
    this.code = body.error.code;
    this.fields = body.error.fields ?? {};
  }
}

export function isUnauthenticated(error: unknown): boolean {
  return error instanceof RequestError && error.status === 401;
}

/** Sends a `Blob` body as it is and any other as JSON. Throws unless the response is a success. */
export async function fetchResponse(
  method: HttpMethod,
  path: string,
  body?: unknown,
  accessToken?: string,
): Promise<Response> {
  const isFile = body instanceof Blob;
  const headers = new Headers({ 'Accept-Language': document.documentElement.lang });
  if (body !== undefined) headers.set('Content-Type', isFile ? 'application/octet-stream' : 'application/json');
  if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);

  const response = await fetch(path, { method, headers, body: isFile ? body : JSON.stringify(body) });
  if (response.ok) return response;

  // A proxy's error page is not JSON.
  const errorBody: unknown = await response.json().catch(() => null);
  if (v.is(ErrorResponseSchema, errorBody)) throw new RequestError(response.status, errorBody);
  throw new Error(`${method} ${path} answered ${response.status}`);
}
