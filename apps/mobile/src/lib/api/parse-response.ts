import type { ErrorBody } from '@onhand/core/contract/error-body';
import { ERRORS } from '@onhand/core/contract/errors';
import { FIELD_ERROR_CODES } from '@onhand/core/validation/field-error-codes';

import { ApiError } from './errors';
import type { RawResponse } from './send-request';

/** Returns undefined when the body is not JSON. */
export function parseJson({ body }: RawResponse): unknown {
  try {
    return typeof body === 'string' ? JSON.parse(body) : undefined;
  } catch {
    return undefined;
  }
}

/** Whether this release can translate every code in `body`. */
function isKnownErrorBody(body: unknown): body is ErrorBody {
  const { code = '', fields } = (body ?? {}) as Partial<ErrorBody>;
  return (
    Object.keys(ERRORS).includes(code) &&
    Object.values(fields ?? {}).every((field) => FIELD_ERROR_CODES.includes(field.code))
  );
}

/** A proxy or a newer server may send a body outside the contract, which gets a generic code. */
export function toApiError(response: RawResponse): ApiError {
  const { status, headers } = response;
  const details = { status, retryAfterSeconds: Number(headers.get('Retry-After')) || undefined };
  const body = parseJson(response);
  if (isKnownErrorBody(body)) return new ApiError(body.code, { ...details, fields: body.fields });
  return new ApiError(status >= 500 ? 'service_unavailable' : 'malformed_request', details);
}
