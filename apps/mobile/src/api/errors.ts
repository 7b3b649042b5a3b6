import type { ErrorResponse } from '@field-reporting/domain/errors';

/** Our server answered with an error in its own format. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse['error'],
  ) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
  }
}

/** No answer came from our server. `unexpected_response` means that a captive portal or proxy answered instead. */
export class NetworkError extends Error {
  constructor(
    readonly code: 'network' | 'timeout' | 'unexpected_response',
    options?: ErrorOptions,
  ) {
    super(`The request failed with code ${code}`, options);
  }
}

/** A proxy in front of our server refused the request's size with a 413 in its own format. */
export class PayloadTooLargeError extends Error {}

/** Our server refused the refresh token, or the phone has none. */
export class SessionEndedError extends Error {}

/** The keychain cannot be read, which happens while the phone is locked. */
export class TokenStoreError extends Error {}

/** Whether `error` is an ordinary way for a request to fail, as opposed to a defect or a storage fault. */
export function isRequestFailure(error: unknown): boolean {
  return [ApiError, NetworkError, PayloadTooLargeError, SessionEndedError, TokenStoreError].some(
    (errorClass) => error instanceof errorClass,
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.body.code);
}
