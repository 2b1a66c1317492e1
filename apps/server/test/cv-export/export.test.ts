import jsonResume from '@jsonresume/schema';
import { CV_SECTIONS, pickSection } from '@onhand/core/cv/content';
import { extractLinks, extractText } from 'unpdf';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PDF_LIMITS } from '../../src/features/cv-export/limits';
import { rendererQueue, runRenderer } from '../../src/features/cv-export/run-renderer';
import { type Account, createVisibleSeeker, signIn } from '../support/accounts';
import { createImage } from '../support/photos';
import { setUpTestServer } from '../support/test-server';
import { TYPICAL_CV } from './sample-cvs';

const server = await setUpTestServer();

function createTypicalSeeker() {
  const sections = CV_SECTIONS.map((section) => [section, pickSection(TYPICAL_CV, section)]);
  return createVisibleSeeker(server, Object.fromEntries(sections));
}

async function downloadPdf(seeker: Account, query = '') {
  return new Uint8Array((await seeker.get(`/me/cv/pdf${query}`)).body);
}

async function readPdfText(seeker: Account, query = '') {
  return (await extractText(await downloadPdf(seeker, query))).text.join('\n');
}

test("the PDF is in the user's language by default", async () => {
  const text = await readPdfText(await createTypicalSeeker());
  expect(text).toContain('Waiter · Bartender');
  expect(text).toContain('Sep 2023 – Present');
});

test('the locale parameter sets the language of the PDF', async () => {
  const text = await readPdfText(await createTypicalSeeker(), '?locale=fr');
  expect(text).toContain('sept. 2023 – aujourd’hui');
  expect(text).toMatch(/12,50\s€ brut de l’heure/);
});

test("the PDF lists each day's slots in order", async () => {
  expect(await readPdfText(await createTypicalSeeker())).toMatch(
    /Saturday\s11:00 – 15:00\s19:00 – 02:00/,
  );
});

test('a typical CV fits one page', async () => {
  const { totalPages } = await extractText(await downloadPdf(await createTypicalSeeker()));
  expect(totalPages).toBe(1);
});

test('the PDF links to the live CV', async () => {
  const seeker = await signIn(server, 'seeker');
  const { links } = await extractLinks(await downloadPdf(seeker));
  expect(links).toEqual([`https://onhand.test/cv/${seeker.id}`]);
});

test('the PDF holds the photo, cropped to a square', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/photo', await createImage(300, 600).jpeg().toBuffer());
  const { body } = await seeker.get('/me/cv/pdf');
  expect(body.toString('latin1')).toMatch(/\/Width 420\s\/Height 420/);
});

test('emoji are left out of the PDF', async () => {
  const seeker = await createVisibleSeeker(server, {
    motivation: { motivation: 'Motivée 💪🏽 et ponctuelle 👩‍🍳❤️.' },
  });
  expect(await readPdfText(seeker)).toContain('Motivée et ponctuelle.');
});

test('words in a script that no font covers leave a mark in the PDF', async () => {
  const seeker = await createVisibleSeeker(server, { identity: { first_name: 'Mei 美玲 王' } });
  expect(await readPdfText(seeker)).toContain('Mei […]\n');
});

test('the PDF prints an Arabic first name', async () => {
  const seeker = await createVisibleSeeker(server, { identity: { first_name: 'محمد علي' } });
  expect(await readPdfText(seeker)).toContain('محمد');
});

test('the file name is plain ASCII, whatever the first name holds', async () => {
  const seeker = await createVisibleSeeker(server, { identity: { first_name: 'Łukasz"; é' } });
  expect((await seeker.get('/me/cv/pdf')).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="cv-lukasz-e.pdf"',
  });
});

test('concurrent exports each get their own CV', async () => {
  const seekers = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const documents = await Promise.all(
    seekers.map(async (seeker) => extractLinks(await downloadPdf(seeker))),
  );
  expect(documents).toMatchObject(
    seekers.map(({ id }) => ({ links: [`https://onhand.test/cv/${id}`] })),
  );
});

test('a PDF is refused while the queue is full', async () => {
  const seeker = await signIn(server, 'seeker');
  rendererQueue.pause();
  onTestFinished(() => rendererQueue.start().onIdle());
  void rendererQueue.addAll(Array(PDF_LIMITS.queueLength).fill(() => {}));
  expect(await seeker.get('/me/cv/pdf')).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
  });
});

test('a renderer that was stopped at its timeout is replaced', async () => {
  const request = {
    cv: TYPICAL_CV,
    cvUrl: 'https://onhand.test',
    locale: 'en',
    photo: null,
  } as const;
  await expect(runRenderer(request, 1)).rejects.toMatchObject({ signal: 'SIGKILL' });
  expect(await readPdfText(await createTypicalSeeker())).toContain('Waiter · Bartender');
});

test.each([
  ['a typical CV', createTypicalSeeker],
  ['an empty CV', () => signIn(server, 'seeker')],
])('the JSON Resume of %s passes the official schema', async (_name, createSeeker) => {
  const { status, body } = await (await createSeeker()).get('/me/cv/json-resume');
  const onValidated = vi.fn();
  jsonResume.validate(body, onValidated);
  expect(status).toBe(200);
  expect(onValidated).toHaveBeenCalledWith(null, true);
});
