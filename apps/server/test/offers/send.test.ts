import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { createVisibleSeeker, signIn } from '../support/accounts';
import {
  createCallableSeekers,
  createConversation,
  createRecruiter,
  RECRUITER_PROFILE,
} from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { deliverMails } from '../support/notifications';
import { createAcceptedOffer, createOffer, OFFER, sendOffer } from '../support/offers';
import { setUpTestServer } from '../support/test-server';

const SUMMARY = 'Waiter · Lyon · Mon 2 Jan · 19:00–23:00 · €14.50/h';

const server = await setUpTestServer();

async function sendNewOffer(fields: object) {
  return sendOffer(await createRecruiter(server), [await createVisibleSeeker(server)], fields);
}

test('an offer carries its local date and times', async () => {
  const { seeker, url } = await createOffer(server, 1, { ends_at: '2040-01-03T02:00:00+01:00' });
  expect((await seeker.get(url)).body).toMatchObject({
    date: '2040-01-02',
    start_time: '19:00',
    end_date: '2040-01-03',
    end_time: '02:00',
  });
});

test('an offer lands as a card in each thread', async () => {
  const { seekers, id } = await createOffer(server, 2);
  for (const seeker of seekers) {
    expect((await seeker.get('/conversations')).body.items).toMatchObject([
      { unread_count: 1, last_message: { kind: 'offer', offer_id: id, text: SUMMARY } },
    ]);
  }
});

test('concurrent requests with one client_id create one offer', async () => {
  const recruiter = await createRecruiter(server);
  const seeker = await createVisibleSeeker(server);
  const fields = { client_id: randomUUID() };
  const [first, second] = await Promise.all([
    sendOffer(recruiter, [seeker], fields),
    sendOffer(recruiter, [seeker], fields),
  ]);
  expect(second.body).toEqual(first.body);
  expect((await seeker.get('/me/unread-count')).body.unread_count).toBe(1);
});

test('a repeated candidate id is invited once', async () => {
  const seeker = await createVisibleSeeker(server);
  await sendOffer(await createRecruiter(server), [seeker, seeker]);
  expect((await seeker.get('/me/unread-count')).body.unread_count).toBe(1);
});

test.each(['12,50', '12.5', '12€50', ' 12,5 € '])('hourly_rate %j is 12.5', async (hourly_rate) => {
  expect((await sendNewOffer({ hourly_rate })).body.hourly_rate).toBe(12.5);
});

describe('refusals', () => {
  test.each([
    ['hourly_rate', '', { code: 'required' }],
    ['hourly_rate', 'a lot', { code: 'invalid_amount' }],
    ['hourly_rate', '1 800', { code: 'too_large', limit: 500 }],
    ['places', 51, { code: 'too_large', limit: 50 }],
    ['city_id', 1, { code: 'unknown_id' }],
    ['starts_at', '2040-01-02T07:59:00Z', { code: 'too_small' }],
    ['ends_at', OFFER.starts_at, { code: 'end_not_after_start' }],
    ['ends_at', '2040-01-03T10:01:00Z', { code: 'too_long', limit: 16 }],
  ])('%s %j', async (field, value, expected) => {
    expect((await sendNewOffer({ [field]: value })).body.fields).toEqual({ [field]: expected });
  });

  test('a shift beyond the horizon', async () => {
    const { body } = await sendNewOffer({
      starts_at: '2041-02-01T18:00:00Z',
      ends_at: '2041-02-01T22:00:00Z',
    });
    expect(body.fields).toEqual({ ends_at: { code: 'too_large', limit: 366 } });
  });

  test('a recruiter without a profile', async () => {
    const { body } = await sendOffer(await signIn(server, 'recruiter'), [
      await createVisibleSeeker(server),
    ]);
    expect(body.code).toBe('profile_required');
  });

  test('a hidden candidate, even with an open thread', async () => {
    const { recruiter, seeker } = await createConversation(server);
    await seeker.put('/me/availability', { is_available: false });
    expect((await sendOffer(recruiter, [seeker])).body.code).toBe('candidate_unavailable');
  });

  test('blocked and unknown candidates are named by index', async () => {
    const recruiter = await createRecruiter(server);
    const [seeker, blocker] = await createCallableSeekers(server, 2);
    await blocker.put(`/me/blocks/${recruiter.id}`);
    const { body } = await sendOffer(recruiter, [seeker, blocker, { id: randomUUID() }]);
    expect(body.fields).toEqual({
      'candidate_ids.1': { code: 'unknown_id' },
      'candidate_ids.2': { code: 'unknown_id' },
    });
  });

  test('an offer past the thread limit is refused whole, with the remaining count', async () => {
    const { recruiter, seeker } = await createOffer(server, 28);
    const { body } = await sendOffer(recruiter, [
      seeker,
      ...(await createCallableSeekers(server, 3)),
    ]);
    expect(body).toMatchObject({
      code: 'thread_limit_reached',
      fields: { candidate_ids: { limit: 2 } },
    });
    expect((await seeker.get('/offers')).body.items).toHaveLength(1);
  });
});

describe('notifications', () => {
  test('a seeker with a device gets a push and no mail', async () => {
    const seeker = await createVisibleSeeker(server);
    await seeker.put('/me/device', { push_token: 'ExponentPushToken[seeker]' });
    const { body } = await sendOffer(await createRecruiter(server), [seeker]);
    expect(await deliverMails(server, seeker)).toEqual([]);
    expect(server.pushes).toMatchObject([
      { title: 'Chez Paul offers you a shift', body: SUMMARY, data: { path: `/shift/${body.id}` } },
    ]);
  });

  test('a seeker with no device is mailed at once, in their language', async () => {
    const seeker = await createVisibleSeeker(server);
    await seeker.put('/me/settings', { locale: 'fr' });
    await sendOffer(await createRecruiter(server), [seeker]);
    const [mail] = await deliverMails(server, seeker);
    expect(mail.subject).toBe('Chez Paul vous propose une mission');
    expect(mail.text).toContain('Lyon · lun. 2 janv. · 19:00–23:00 · 14,50\u00a0€/h');
  });

  test('the unread card brings no second mail', async () => {
    const { seeker } = await createOffer(server);
    server.clock.advanceTime(HOUR_MS);
    await runScheduledJob(server, 'mail_unread_messages');
    expect(await deliverMails(server, seeker)).toHaveLength(1);
  });

  test('a mail holds neither the note nor the address', async () => {
    const { seeker } = await createOffer(server, 1, { note: 'free text', address: 'free text' });
    const [mail] = await deliverMails(server, seeker);
    expect(mail.text).not.toContain('free text');
  });

  test('markup and line breaks in a company name stay text in the subject', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await recruiter.put('/me/recruiter-profile', {
      ...RECRUITER_PROFILE,
      company_name: '<b>Paul</b>\r\nBcc: a@example.com',
    });
    const seeker = await createVisibleSeeker(server);
    await sendOffer(recruiter, [seeker]);
    const [mail] = await deliverMails(server, seeker);
    expect(mail.subject).toBe('<b>Paul</b> Bcc: a@example.com offers you a shift');
  });
});

describe('inviting more people', () => {
  test('only the new person gets a card', async () => {
    const { recruiter, seeker, url } = await createOffer(server);
    const newSeeker = await createVisibleSeeker(server);
    await recruiter.post(`${url}/invitees`, { candidate_ids: [seeker.id, newSeeker.id] });
    for (const invitee of [seeker, newSeeker]) {
      expect((await invitee.get('/me/unread-count')).body.unread_count).toBe(1);
    }
  });

  test('a person whom the recruiter cancelled can be invited again', async () => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server);
    await recruiter.post(`${url}/invitees/${seeker.id}/cancel`);
    await recruiter.post(`${url}/invitees`, { candidate_ids: [seeker.id] });
    expect((await seeker.post(`${url}/accept`)).body.status).toBe('filled');
  });

  test('a filled offer takes nobody new', async () => {
    const { recruiter, url } = await createAcceptedOffer(server);
    const candidate_ids = [(await createVisibleSeeker(server)).id];
    expect((await recruiter.post(`${url}/invitees`, { candidate_ids })).body.code).toBe(
      'offer_full',
    );
  });

  test('an offer holds 100 invitees at most', async () => {
    const { recruiter, url } = await createOffer(server);
    const candidate_ids = Array.from({ length: 100 }, () => randomUUID());
    expect((await recruiter.post(`${url}/invitees`, { candidate_ids })).body.code).toBe(
      'list_full',
    );
  });
});
