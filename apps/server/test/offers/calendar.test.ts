import { expect, test } from 'vitest';
import type { Account } from '../support/accounts';
import { createAcceptedOffer } from '../support/offers';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** Returns the file's content lines, unfolded. */
async function readCalendarLines(account: Account, offerUrl: string) {
  const { headers, body } = await account.get(`${offerUrl}/calendar`);
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  return String(body)
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);
}

test('the file holds the shift as one event', async () => {
  const { seeker, url, id } = await createAcceptedOffer(server);
  expect(await readCalendarLines(seeker, url)).toEqual(
    expect.arrayContaining([
      `UID:${id}`,
      'DTSTART:20400102T180000Z',
      'DTEND:20400102T220000Z',
      'SUMMARY:Waiter · Chez Paul',
      'LOCATION:12 rue Mercière\\, Lyon',
      'STATUS:CONFIRMED',
    ]),
  );
});

test('a cancelled place is a cancelled event', async () => {
  const { seeker, url } = await createAcceptedOffer(server);
  await seeker.post(`${url}/decline`);
  expect(await readCalendarLines(seeker, url)).toContain('STATUS:CANCELLED');
});

test('markup and line breaks stay text', async () => {
  const text = '<script>a;b</script>\r\nEND:VEVENT\rATTENDEE:x';
  const { seeker, url } = await createAcceptedOffer(server, 1, { note: text, address: text });
  const lines = await readCalendarLines(seeker, url);
  expect(lines.filter((line) => /^(END:VEVENT|ATTENDEE|X-ALT-DESC)/.test(line))).toEqual([
    'END:VEVENT',
  ]);
  expect(lines.find((line) => line.startsWith('DESCRIPTION:'))).toContain(
    '<script>a\\;b</script>\\nEND:VEVENT\\nATTENDEE:x',
  );
});
