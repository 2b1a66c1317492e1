import type { ErrorBody } from '@onhand/core/contract/error-body';
import { type ErrorCode, ERRORS } from '@onhand/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../db/unavailable-error';
import { ApiError } from '../lib/api-error';

type HttpError = Error & { statusCode?: number };

const CODES_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function sendError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = prepareErrorReply(error, reply);
  reply.send({ code, message, fields: details.fields } satisfies ErrorBody);
}

/** Sets the status and headers for `error`, and logs a server fault. The caller sends the body. */
export function prepareErrorReply(error: HttpError, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  const { code, details } = apiError;
  const { status } = ERRORS[code];
  if (status >= 500) reply.log.error({ err: details.cause ?? error }, code);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(status);
  return apiError;
}

function toApiError(error: HttpError): ApiError {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) return error;
  if (status >= 500 && isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', { cause: error });
  }
  if (status >= 500) return new ApiError('internal_error', { cause: error });
  return new ApiError(CODES_BY_FRAMEWORK_STATUS[status] ?? 'malformed_request');
}
