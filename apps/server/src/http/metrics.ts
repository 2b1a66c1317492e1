import { SECOND_MS } from '@onhand/core/durations';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database';
import { countJobsByState } from '../lib/jobs';

function collectHttpMetrics(app: FastifyInstance, registry: Registry): void {
  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The route's pattern, because a URL holds ids and tokens.
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDurations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  new Gauge({
    name: 'websocket_connections',
    help: 'Open sockets of users and staff',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

function collectJobMetrics(db: Database, registry: Registry): void {
  new Gauge({
    name: 'queued_jobs',
    help: 'Jobs in the queue that all processes share',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      // The other metrics must stay available while PostgreSQL is not.
      const counts = await countJobsByState(db).catch(() => ({}));
      this.reset();
      for (const [state, count] of Object.entries<number>(counts)) this.set({ state }, count);
    },
  });
}

/** Measures `app`, and returns a separate application that serves `/metrics` to Prometheus. */
export function buildMetricsApp(app: FastifyInstance, db: Database): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  collectHttpMetrics(app, registry);
  collectJobMetrics(db, registry);

  return fastify({ forceCloseConnections: true }).get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
