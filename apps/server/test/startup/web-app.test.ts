import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { sendError } from '../../src/http/error-handler';
import { serveWebApp } from '../../src/http/web-app';

const HASH = '0123456789abcdef0123456789abcdef';
const PAGE = '<!doctype html><div id="root"></div>';
const SCRIPT = 'console.log("app")';
const FILES = {
  'index.html': PAGE,
  'manifest.json': '{}',
  '.well-known/apple-app-site-association': '{}',
  '.well-known/assetlinks.json': '{}',
  [`entry-${HASH}.js`]: SCRIPT,
  [`entry-${HASH}.js.br`]: brotliCompressSync(SCRIPT),
  [`[id]-${HASH}.js`]: SCRIPT,
  [`+not-found-${HASH}.js`]: SCRIPT,
  [`icon.${HASH}@2x.png`]: 'image',
};

const webDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-web-'));
await mkdir(path.join(webDirectory, '.well-known'));
for (const [name, content] of Object.entries(FILES)) {
  await writeFile(path.join(webDirectory, name), content);
}
const app = fastify().setErrorHandler(sendError);
await serveWebApp(app, webDirectory);

afterAll(async () => {
  await app.close();
  await rm(webDirectory, { recursive: true });
});

test.each(['/', '/settings', '/messages', '/cv/42', '/search?max_salary=12.5'])(
  'the page address %s gets index.html, to be revalidated',
  async (url) => {
    const { statusCode, body, headers } = await app.inject(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
  },
);

test.each([
  `/entry-${HASH}.js`,
  `/[id]-${HASH}.js`,
  `/%5Bid%5D-${HASH}.js`,
  `/+not-found-${HASH}.js`,
  `/icon.${HASH}@2x.png`,
])('the content-hashed file %s is cached for a year', async (url) => {
  const { statusCode, headers } = await app.inject(url);
  expect([statusCode, headers['cache-control']]).toEqual([200, 'max-age=31536000, immutable']);
});

test('a file without a content hash must be revalidated', async () => {
  const { headers } = await app.inject('/manifest.json');
  expect(headers['cache-control']).toBe('no-cache');
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'the app link file %s is served as JSON',
  async (fileName) => {
    const { body, headers } = await app.inject(`/.well-known/${fileName}`);
    expect(body).toBe('{}');
    expect(headers['content-type']).toMatch(/^application\/json/);
  },
);

test('an unchanged page is answered with 304', async () => {
  const { etag } = (await app.inject('/settings')).headers;
  const response = await app.inject({ url: '/settings', headers: { 'if-none-match': etag } });
  expect(response.statusCode).toBe(304);
});

test('a client that accepts Brotli gets the precompressed copy', async () => {
  const response = await app.inject({
    url: `/entry-${HASH}.js`,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(response.headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect(brotliDecompressSync(response.rawPayload).toString()).toBe(SCRIPT);
});

test.each(['/entry-of-an-old-release.js', '/me/unknown', '/staff/unknown'])(
  '%s gets 404 instead of the page',
  async (url) => {
    const response = await app.inject(url);
    expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
  },
);
