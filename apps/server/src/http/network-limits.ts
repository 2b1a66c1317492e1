import fastifyRateLimit from '@fastify/rate-limit';
import { candidateEndpoints } from '@onhand/core/contract/candidates';
import { stackEndpoints } from '@onhand/core/contract/stack';
import { MINUTE_MS } from '@onhand/core/durations';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../lib/api-error';
import { getClientNetwork } from './client';

/**
 * Sized for 50 recruiters behind one address. In one minute each loads 10 pages of 20 thumbnails,
 * polls the stack 12 times, opens 10 CVs and polls the open one 6 times.
 */
const REQUESTS_PER_MINUTE_BY_PATH = {
  [stackEndpoints.getStack.path]: 1200,
  [stackEndpoints.getStackChanges.path]: 1200,
  [candidateEndpoints.getPublicCv.path]: 1000,
  [candidateEndpoints.getPhoto.path]: 12_000,
};
/** Shared by every other URL, socket upgrades and unknown paths included. */
const OTHER_REQUESTS_PER_MINUTE = 12_000;
const MAX_TRACKED_NETWORK_COUNT = 20_000;

/** Counts in this process's memory, so that a refusal costs no query. */
export async function registerNetworkLimits(app: FastifyInstance): Promise<void> {
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    keyGenerator: getClientNetwork,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });

  const createLimiter = (max: number): ReturnType<FastifyInstance['rateLimit']> =>
    app.rateLimit({ max, cache: MAX_TRACKED_NETWORK_COUNT });
  const defaultLimiter = createLimiter(OTHER_REQUESTS_PER_MINUTE);
  const limitersByPath = new Map(
    Object.entries(REQUESTS_PER_MINUTE_BY_PATH).map(([path, max]) => [path, createLimiter(max)]),
  );

  // The plugin's own per-route hook would run after the session lookup.
  app.addHook('onRequest', (request, reply) => {
    const limiter = limitersByPath.get(request.routeOptions.url ?? '') ?? defaultLimiter;
    return limiter.call(app, request, reply);
  });
}
