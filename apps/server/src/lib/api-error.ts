import { type ErrorCode, ERRORS } from '@onhand/core/contract/errors';
import type { FieldErrorCode, FieldErrors } from '@onhand/core/validation/field-errors';

interface ApiErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  /** Logged, never sent. */
  cause?: unknown;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ApiErrorDetails = {},
  ) {
    super(ERRORS[code].message, { cause: details.cause });
  }
}

export function createFieldError(path: string, code: FieldErrorCode, limit?: number): ApiError {
  return new ApiError('validation_failed', { fields: { [path]: { code, limit } } });
}
