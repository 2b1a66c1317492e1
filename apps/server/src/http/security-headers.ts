import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../lib/config';

const WELCOME_PAGE_URL = /^\/(\?|$)/;

/** The policy set here allows nothing. Each HTML page replaces it with its own. */
export async function registerSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { 'default-src': ["'none'"], 'frame-ancestors': ["'none'"] },
    },
    // With no-referrer, browsers would send `Origin: null` on form posts.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: config.publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // No supported browser reads these, and each would be sent with every response.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  // An allowlist, so that a new page or endpoint that shows a CV cannot be indexed by omission.
  app.addHook('onRequest', (request, reply, done) => {
    if (!WELCOME_PAGE_URL.test(request.url)) reply.header('x-robots-tag', 'noindex');
    done();
  });
}
