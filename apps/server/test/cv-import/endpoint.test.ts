import { deflateSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { IMPORT_LIMITS, IMPORT_RATE_LIMIT } from '../../src/features/cv-import/limits';
import { parserQueue, runParser } from '../../src/features/cv-import/run-parser';
import { recordRateLimitEvents } from '../../src/features/rate-limits/rate-limits';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';
import { buildPdf } from './build-documents';

const MEBIBYTE = 1024 * 1024;
const IMPORT_URL = '/me/cv/import';
const CV_TEXT = Buffer.from('Léa Roux\n06 12 34 56 78\nCompétences\nCocktails');

const server = await setUpTestServer();

test('a PDF is read whatever Content-Type claims', async () => {
  const seeker = await signIn(server, 'seeker');
  const response = await seeker.sendRequest({
    method: 'POST',
    url: IMPORT_URL,
    headers: { 'content-type': 'application/json' },
    body: await buildPdf((pdf) => pdf.text(CV_TEXT.toString())),
  });
  expect(response).toMatchObject({
    status: 200,
    body: { first_name: 'Léa', phone: '+33612345678', skills: ['Cocktails'] },
  });
});

test('an import leaves the CV unchanged', async () => {
  const seeker = await createVisibleSeeker(server);
  const { body: cvBefore } = await seeker.get('/me/cv');
  expect((await seeker.post(IMPORT_URL, CV_TEXT)).status).toBe(200);
  expect((await seeker.get('/me/cv')).body).toEqual(cvBefore);
});

test.each([
  ['an empty body', 422, 'empty_document', Buffer.alloc(0)],
  ['truncated JSON', 422, 'unreadable_document', Buffer.from('{"basics": {')],
  ['binary data', 415, 'unsupported_document', Buffer.alloc(10)],
  ['a body over 10 MiB', 413, 'payload_too_large', Buffer.alloc(10 * MEBIBYTE + 1)],
])('%s answers %i %s', async (_name, status, code, body) => {
  const seeker = await signIn(server, 'seeker');
  expect(await seeker.post(IMPORT_URL, body)).toMatchObject({ status, body: { code } });
});

test('an import over the hourly limit is refused', async () => {
  const seeker = await signIn(server, 'seeker');
  const buckets = Array(IMPORT_RATE_LIMIT.maxCount).fill({
    limit: IMPORT_RATE_LIMIT,
    subject: [seeker.email],
  });
  await runTransaction(server.services, (context) => recordRateLimitEvents(context, buckets));
  expect((await seeker.post(IMPORT_URL, CV_TEXT)).body.code).toBe('rate_limited');
});

test('an import is refused while the queue is full', async () => {
  const seeker = await signIn(server, 'seeker');
  parserQueue.pause();
  onTestFinished(() => parserQueue.start().onIdle());
  void parserQueue.addAll(Array(IMPORT_LIMITS.queueLength).fill(() => {}));
  expect(await seeker.post(IMPORT_URL, CV_TEXT)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
  });
});

test('the parser is stopped at its timeout', async () => {
  await expect(runParser(CV_TEXT, { ...IMPORT_LIMITS, timeoutMs: 1 })).rejects.toMatchObject({
    code: 'document_too_large',
  });
});

test('the parser is stopped when a PDF inflates beyond its memory limit', async () => {
  const memoryBytes = 300 * MEBIBYTE;
  const document = await buildPdf((pdf) => {
    const stream = pdf.ref({ Filter: 'FlateDecode' });
    stream.end(deflateSync(Buffer.alloc(memoryBytes, ' '), { level: 1 }));
    Object.assign(pdf.page.dictionary.data, { Contents: stream });
  });
  await expect(runParser(document, { memoryBytes, timeoutMs: 120_000 })).rejects.toMatchObject({
    code: 'document_too_large',
  });
});
