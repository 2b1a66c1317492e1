import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LEGAL_DOCUMENT_NAMES, type TextBlock } from '@onhand/core/contract/legal';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseMarkdown } from '../../src/features/legal/parse-markdown';
import { type Account, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function toLines(blocks: TextBlock[]) {
  return blocks.map(({ spans }) => spans.map(({ text }) => text).join(''));
}

async function fetchLines(documentName: string, locale = 'en') {
  const { body } = await server.anonymous.get(`/legal/${documentName}?locale=${locale}`);
  return toLines(body.blocks);
}

async function replaceTerms(markdown: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'onhand-legal-'));
  await mkdir(path.join(directory, 'en'));
  await writeFile(path.join(directory, 'en/terms.md'), markdown);
  server.services.config.legalDirectory = directory;
  onTestFinished(async () => {
    server.services.config.legalDirectory = undefined;
    await rm(directory, { recursive: true });
  });
}

async function exportAcceptance(account: Account) {
  return (await account.get('/me/export')).body.legal_acceptance;
}

describe.each(LEGAL_DOCUMENT_NAMES)('the default %s', (documentName) => {
  test('has as many blocks in French as in English', async () => {
    const englishLines = await fetchLines(documentName);
    expect(await fetchLines(documentName, 'fr')).toHaveLength(englishLines.length);
  });

  test.each(['en', 'fr'])('shows no placeholder or markup in %s', async (locale) => {
    expect((await fetchLines(documentName, locale)).join()).not.toMatch(/[{*[#]/);
  });
});

test("an operator's file replaces only its own document", async () => {
  const defaultPrivacy = await fetchLines('privacy');
  await replaceTerms('Terms of {{product}} at {{site}}');
  expect(await fetchLines('terms')).toEqual(['Terms of OnHand at onhand.test']);
  expect(await fetchLines('privacy')).toEqual(defaultPrivacy);
});

test('sign-up records the time of acceptance and the minimum age', async () => {
  expect(await exportAcceptance(await signIn(server, 'seeker'))).toMatchObject({
    accepted_at: server.clock.now().toISOString(),
    minimum_age: 16,
  });
});

test('each account keeps the version that it accepted', async () => {
  const earlierUser = await signIn(server, 'seeker');
  await replaceTerms('New terms');
  const laterUser = await signIn(server, 'seeker');
  expect((await exportAcceptance(earlierUser)).terms).toContain('at least 16 years old');
  expect((await exportAcceptance(laterUser)).terms).toBe('New terms');
});

describe('parseMarkdown', () => {
  test('numbers and nests lists', () => {
    expect(parseMarkdown('3. One\n   - Two\n4. Three')).toMatchObject([
      { list_marker: '3.', list_depth: 1 },
      { list_marker: '•', list_depth: 2 },
      { list_marker: '4.', list_depth: 1 },
    ]);
  });

  test.each([
    ['wrapped lines', 'One\r\ntwo', 'One two'],
    ['a quotation', '> One & two', 'One & two'],
    ['HTML', 'One <b>two</b>', 'One <b>two</b>'],
    ['a table', '| Data | Days |\n| - | - |\n| Logs | 90 |', 'Data · Logs\nDays · 90'],
  ])('keeps the text of %s', (_name, markdown, expected) => {
    expect(toLines(parseMarkdown(markdown))).toEqual([expected]);
  });

  test('drops the address of a link with an unsupported scheme', () => {
    expect(parseMarkdown('[One](javascript:void(0))')[0]?.spans).toEqual([{ text: 'One' }]);
  });
});
