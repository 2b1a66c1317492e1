import underPressure from '@fastify/under-pressure';
import { SECOND_MS } from '@onhand/core/durations';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../lib/api-error';

const MAX_MEAN_EVENT_LOOP_DELAY_MS = 200;
/** With fewer requests, a delay comes from the machine, and refusing them would not shorten it. */
export const MAX_ACTIVE_REQUESTS_UNDER_PRESSURE = 100;

/** Answers 503 at once to the requests that an overloaded process cannot serve in time. */
export async function registerOverloadProtection(app: FastifyInstance): Promise<void> {
  let activeRequestCount = 0;

  await app.register(underPressure, {
    sampleInterval: SECOND_MS,
    maxEventLoopDelay: MAX_MEAN_EVENT_LOOP_DELAY_MS,
    pressureHandler() {
      if (activeRequestCount < MAX_ACTIVE_REQUESTS_UNDER_PRESSURE) return;
      throw new ApiError('service_unavailable', { retryAfterSeconds: 1 });
    },
  });

  app.addHook('onRequest', (request, reply, done) => {
    if (request.ws) return done();
    activeRequestCount += 1;
    // Unlike onResponse, this event also follows an aborted request.
    reply.raw.once('close', () => (activeRequestCount -= 1));
    done();
  });
}
