import type { FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error';
import type { Config } from '../lib/config';

/** Refuses a request that another site made with this browser's cookies. */
export function checkSameOrigin(config: Config, request: FastifyRequest): void {
  const { origin } = request.headers;
  const requestedOrigin = `${request.protocol}://${request.host}`;
  if (origin !== config.publicUrl && origin !== requestedOrigin) {
    throw new ApiError('untrusted_origin');
  }
}
