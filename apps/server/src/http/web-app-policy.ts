import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../lib/config';
import { isServerUrl } from './web-app';

const INLINE_SCRIPT_CONTENT = /(?<=<script>).*?(?=<\/script>)/gs;

async function listInlineScriptHashes(webDirectory: string): Promise<string[]> {
  const html = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
  return (html.match(INLINE_SCRIPT_CONTENT) ?? []).map(
    (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

/** Sets the content security policy of the web app's pages and of its service worker. */
export async function registerWebAppPolicy(
  app: FastifyInstance,
  config: Config,
  webDirectory: string,
): Promise<void> {
  const scriptSources = ["'self'", ...(await listInlineScriptHashes(webDirectory))];
  // Safari before 15.4 does not match a socket with 'self'.
  const socketOrigin = config.publicUrl.replace(/^http/, 'ws');
  const policy = [
    "default-src 'self'",
    `script-src ${scriptSources.join(' ')}`,
    // React Native for Web creates its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    // A picked file is shown and read through a blob: or data: URL.
    "img-src 'self' blob: data:",
    `connect-src 'self' blob: data: ${socketOrigin}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');

  app.addHook('onRequest', (request, reply, done) => {
    if (!isServerUrl(request.url)) reply.header('content-security-policy', policy);
    done();
  });
}
