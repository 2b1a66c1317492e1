import { HOUR_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import type { Account } from '../support/accounts';
import { createAcceptedOffer, createOffer, OFFER, sendOffer } from '../support/offers';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function listOfferIds(account: Account, period: string) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const { body } = await account.get(`/offers?period=${period}&cursor=${cursor}`);
    ids.push(...body.items.map((offer) => offer.id));
    cursor = body.next_cursor;
  } while (cursor);
  return ids;
}

async function createEndedOffer() {
  const offer = await createAcceptedOffer(server, 2);
  server.clock.setTime(OFFER.ends_at);
  return offer;
}

describe('lists', () => {
  test('pages run by start: forward for upcoming, backward for past', async () => {
    const { recruiter, seekers, id } = await createOffer(server);
    const ids = [id];
    for (let day = 3; day <= 24; day++) {
      const date = `2040-01-${String(day).padStart(2, '0')}`;
      const hours = { starts_at: `${date}T18:00:00Z`, ends_at: `${date}T22:00:00Z` };
      ids.push((await sendOffer(recruiter, seekers, hours)).body.id);
    }
    expect(await listOfferIds(seekers[0], 'upcoming')).toEqual(ids);
    server.clock.setTime('2040-01-25T00:00:00Z');
    expect(await listOfferIds(recruiter, 'past')).toEqual(ids.toReversed());
  });

  test('a shift in progress is still upcoming', async () => {
    const { seeker, id } = await createAcceptedOffer(server);
    server.clock.setTime(OFFER.starts_at);
    server.clock.advanceTime(HOUR_MS);
    expect(await listOfferIds(seeker, 'upcoming')).toEqual([id]);
  });

  test("a seeker's history holds only the shifts that they accepted", async () => {
    const { seeker, otherSeeker, id } = await createEndedOffer();
    expect(await listOfferIds(seeker, 'past')).toEqual([id]);
    expect(await listOfferIds(otherSeeker, 'past')).toEqual([]);
  });

  test('a seeker never sees who else was invited', async () => {
    const { seeker, otherSeeker, url, id } = await createAcceptedOffer(server, 2);
    for (const path of [url, '/offers', '/me/export']) {
      const text = JSON.stringify((await otherSeeker.get(path)).body);
      expect(text).toContain(id);
      expect(text).not.toContain(seeker.id);
    }
  });
});

describe('confirming that a shift was worked', () => {
  test('each side confirms for itself', async () => {
    const { recruiter, seeker, url } = await createEndedOffer();
    expect((await seeker.post(`${url}/confirm`)).body.invitation).toMatchObject({
      is_confirmed_by_seeker: true,
      is_confirmed_by_recruiter: false,
    });
    await recruiter.post(`${url}/invitees/${seeker.id}/confirm`);
    expect((await seeker.get(url)).body.invitation.is_confirmed_by_recruiter).toBe(true);
  });

  test('is refused before the end', async () => {
    const { seeker, url } = await createAcceptedOffer(server);
    expect((await seeker.post(`${url}/confirm`)).body.code).toBe('shift_not_ended');
  });

  test('is refused for someone who did not accept', async () => {
    const { recruiter, otherSeeker, url } = await createEndedOffer();
    const { body } = await recruiter.post(`${url}/invitees/${otherSeeker.id}/confirm`);
    expect(body.code).toBe('offer_closed');
  });

  test.each([
    { isVerified: true, isConfirmed: true, expected: 1 },
    { isVerified: false, isConfirmed: true, expected: 0 },
    { isVerified: true, isConfirmed: false, expected: 0 },
  ])(
    'verified_shift_count for a business with %o',
    async ({ isVerified, isConfirmed, expected }) => {
      const { recruiter, seeker, url } = await createEndedOffer();
      const verified_at = isVerified ? server.clock.now() : null;
      await server.db.updateTable('recruiter_profiles').set({ verified_at }).execute();
      await seeker.post(`${url}/confirm`);
      if (isConfirmed) await recruiter.post(`${url}/invitees/${seeker.id}/confirm`);
      const { body } = await server.anonymous.get(`/candidates/${seeker.id}`);
      expect(body.verified_shift_count).toBe(expected);
    },
  );
});
