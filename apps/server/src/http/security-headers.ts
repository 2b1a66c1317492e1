import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../lib/config';

const WELCOME_PAGE_URL = /^\/(\?|$)/;

/** The policy set here allows nothing. Each HTML page replaces it with its own. */
export function registerSecurityHeaders(app: FastifyInstance, config: Config): void {
  // Built once. Fastify's helmet plugin would build it again for each request.
  const setHeaders = helmet({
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
    setHeaders(request.raw, reply.raw, () => done());
  });
}
