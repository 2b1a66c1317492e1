import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serveWebApp } from '../../src/http/web-app';
import { registerWebAppPolicy } from '../../src/http/web-app-policy';
import { createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { createImage } from '../support/photos';
import { setUpTestServer } from '../support/test-server';

const INLINE_SCRIPT = 'console.log(1)';

const server = await setUpTestServer();
const webDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-web-'));
await writeFile(path.join(webDirectory, 'index.html'), `<script>${INLINE_SCRIPT}</script>`);
await registerWebAppPolicy(server.app, server.services.config, webDirectory);
await serveWebApp(server.app, webDirectory);
afterAll(() => rm(webDirectory, { recursive: true }));

async function getHeaders(url: string) {
  const { status, headers } = await server.anonymous.get(url);
  expect(status).toBe(200);
  return headers;
}

test('every response that shows a candidate is noindex', async () => {
  const seeker = await createVisibleSeeker(server);
  const { body: cv } = await seeker.put('/me/photo', await createImage().jpeg().toBuffer());
  const query = `activity_id=${WAITER}&city_id=${LYON}`;
  const apiUrls = [`/candidates/${seeker.id}`, `/stack?${query}`, cv.photo_url];
  for (const url of [...apiUrls, `/cv/${seeker.id}`, `/search?${query}`]) {
    expect(await getHeaders(url), url).toHaveProperty('x-robots-tag', 'noindex');
  }
});

test('the Welcome page may be indexed', async () => {
  expect(await getHeaders('/')).not.toHaveProperty('x-robots-tag');
});

test.each(['/', '/xp-rules', '/staff/sign-in'])('%s has the security headers', async (url) => {
  expect(await getHeaders(url)).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'same-origin',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test("the app may run only its own files and its page's inline script", async () => {
  const scriptHash = createHash('sha256').update(INLINE_SCRIPT).digest('base64');
  expect((await getHeaders('/search'))['content-security-policy']).toContain(
    `script-src 'self' 'sha256-${scriptHash}';`,
  );
});
