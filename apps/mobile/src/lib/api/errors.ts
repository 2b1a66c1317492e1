import { ERRORS, type ErrorCode } from '@onhand/core/contract/errors';
import type { FieldErrors } from '@onhand/core/validation/field-errors';

interface ApiErrorDetails {
  status?: number;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: ApiErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.status = details.status ?? ERRORS[code].status;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** No response arrived from the server, which may still have applied the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** For `catch`: turns a `not_found` rejection into null, and rethrows any other `error`. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

/** Whether the id in a request's path, which any link can set, is unknown or malformed. */
export function isUnknownIdError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
}

/** Whether the connection or the server failed, so that the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
