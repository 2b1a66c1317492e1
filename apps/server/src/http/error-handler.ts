import { type ErrorBody, type ErrorCode, ERRORS } from '@onhand/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error';

const CODES_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  const { status } = ERRORS[code];
  if (status >= 500) request.log.error({ err: details.cause ?? error }, code);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(status).send({ code, message, fields: details.fields } satisfies ErrorBody);
}

function toApiError(error: FastifyError): ApiError {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) return error;
  if (status >= 500) return new ApiError('internal_error', { cause: error });
  return new ApiError(CODES_BY_FRAMEWORK_STATUS[status] ?? 'malformed_request');
}
