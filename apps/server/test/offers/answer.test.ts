import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createConversation } from '../support/chat';
import { deliverMailSubjects } from '../support/notifications';
import { createAcceptedOffer, createOffer, OFFER, sendOffer } from '../support/offers';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { listStackIds } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const MONDAY_SLOTS = {
  slots: [{ id: randomUUID(), weekday: 0, start_time: '18:00', end_time: '23:30' }],
};

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

describe('accepting', () => {
  test('the place goes to the first who accepts', async () => {
    const { otherSeeker, url } = await createAcceptedOffer(server, 2);
    expect(await otherSeeker.post(`${url}/accept`)).toMatchObject({
      status: 409,
      body: { code: 'offer_full' },
    });
    expect((await otherSeeker.get(url)).body.status).toBe('filled');
  });

  test('a repeat changes nothing', async () => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server);
    expect((await seeker.post(`${url}/accept`)).body.accepted_count).toBe(1);
    expect(await deliverMailSubjects(server, recruiter)).toEqual(['Inès accepted your offer']);
  });

  test('the recruiter and every invitee get offer.changed', async () => {
    const { recruiter, seekers, seeker, url, id } = await createOffer(server, 2);
    const clients = await Promise.all(
      [recruiter, ...seekers].map((account) => openAuthenticatedSocket(origin, account)),
    );
    await seeker.post(`${url}/accept`);
    for (const client of clients) await client.expectFrame({ type: 'offer.changed', offer_id: id });
  });

  test('booked hours leave the search', async () => {
    const { seeker, url } = await createOffer(server);
    await seeker.put('/me/cv/slots', MONDAY_SLOTS);
    expect(await listStackIds(server, 'when=tonight')).toEqual([seeker.id]);
    await seeker.post(`${url}/accept`);
    expect(await listStackIds(server, 'when=tonight')).toEqual([]);
  });

  test.each([
    ['2040-01-02T21:59:00Z', 409],
    [OFFER.ends_at, 200],
  ])('a second shift from %s answers %i', async (starts_at, expectedStatus) => {
    const { recruiter, seeker } = await createAcceptedOffer(server);
    const { body } = await sendOffer(recruiter, [seeker], {
      starts_at,
      ends_at: '2040-01-03T01:00:00Z',
    });
    expect((await seeker.post(`/offers/${body.id}/accept`)).status).toBe(expectedStatus);
  });

  test('the recruiter can still call a booked seeker who switches off', async () => {
    const { recruiter, seeker } = await createAcceptedOffer(server);
    await seeker.put('/me/availability', { is_available: false });
    expect((await recruiter.get(`/candidates/${seeker.id}/phone`)).status).toBe(200);
  });

  test('the card counts as read', async () => {
    const { seeker } = await createAcceptedOffer(server);
    expect((await seeker.get('/me/unread-count')).body.unread_count).toBe(0);
  });

  test('an earlier unread message stays unread', async () => {
    const { recruiter, seeker, url } = await createConversation(server);
    const { body } = await sendOffer(recruiter, [seeker]);
    await seeker.post(`/offers/${body.id}/accept`);
    expect((await seeker.get(url)).body.read_seq).toBe(0);
  });
});

describe('declining', () => {
  test('a repeat changes nothing', async () => {
    const { seeker, url } = await createOffer(server);
    await seeker.post(`${url}/decline`);
    expect((await seeker.post(`${url}/decline`)).body.invitation.status).toBe('declined');
  });

  test('the seeker can still accept afterwards', async () => {
    const { seeker, url } = await createOffer(server);
    await seeker.post(`${url}/decline`);
    expect((await seeker.post(`${url}/accept`)).body.invitation.status).toBe('accepted');
  });

  test('the recruiter gains no access to a hidden CV', async () => {
    const { recruiter, seeker, url } = await createOffer(server);
    await seeker.post(`${url}/decline`);
    await seeker.put('/me/availability', { is_available: false });
    expect((await recruiter.get(url)).body.invitees).toMatchObject([
      { candidate: { can_view_cv: false, can_call: false, main_activity_id: null } },
    ]);
  });
});

describe('cancelling', () => {
  test('a place that a seeker gives up reopens', async () => {
    const { seeker, otherSeeker, url } = await createAcceptedOffer(server, 2);
    await seeker.post(`${url}/decline`);
    expect(await deliverMailSubjects(server, otherSeeker)).toContain(
      'Chez Paul has a place free again',
    );
    expect((await otherSeeker.post(`${url}/accept`)).status).toBe(200);
  });

  test('the recruiter is told who gave up a place', async () => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server);
    await seeker.post(`${url}/decline`);
    expect(await deliverMailSubjects(server, recruiter)).toContain('Inès can no longer come');
  });

  test('hours that a seeker gives up return to the search', async () => {
    const { seeker, url } = await createAcceptedOffer(server);
    await seeker.put('/me/cv/slots', MONDAY_SLOTS);
    await seeker.post(`${url}/decline`);
    expect(await listStackIds(server, 'when=tonight')).toEqual([seeker.id]);
  });

  describe.each([
    ['the whole offer', (url: string) => `${url}/cancel`],
    ['one person', (url: string, id: string) => `${url}/invitees/${id}/cancel`],
  ])('by the recruiter, for %s', (_name, getCancelUrl) => {
    async function createCancelledOffer() {
      const offer = await createAcceptedOffer(server);
      await offer.seeker.put('/me/cv/slots', MONDAY_SLOTS);
      await offer.recruiter.post(getCancelUrl(offer.url, offer.seeker.id));
      return offer;
    }

    test('tells the seeker once', async () => {
      const { recruiter, seeker, url } = await createCancelledOffer();
      expect((await recruiter.post(getCancelUrl(url, seeker.id))).status).toBe(200);
      expect((await deliverMailSubjects(server, seeker)).sort()).toEqual([
        'Chez Paul offers you a shift',
        'Your shift is cancelled',
      ]);
    });

    test('returns the hours to the search', async () => {
      const { seeker } = await createCancelledOffer();
      expect(await listStackIds(server, 'when=tonight')).toEqual([seeker.id]);
    });

    test('stops the seeker from accepting again', async () => {
      const { seeker, url } = await createCancelledOffer();
      expect((await seeker.post(`${url}/accept`)).body.code).toBe('offer_closed');
    });

    test('is refused after the shift', async () => {
      const { recruiter, seeker, url } = await createAcceptedOffer(server);
      server.clock.setTime(OFFER.ends_at);
      expect((await recruiter.post(getCancelUrl(url, seeker.id))).body.code).toBe('offer_closed');
    });
  });
});
