import { DAY_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { offersFeature } from '../../src/features/offers/feature';
import { runTransaction } from '../../src/db/transaction';
import type { Account } from '../support/accounts';
import { runScheduledJob } from '../support/jobs';
import { deliverMailSubjects } from '../support/notifications';
import { createAcceptedOffer, createOffer, OFFER } from '../support/offers';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function runSuspensionHandler(account: Account) {
  const { body: user } = await account.get('/me');
  await runTransaction(server.services, async (context) =>
    offersFeature.handleSuspension?.(context, user),
  );
}

describe.each([
  ['deletion', (account: Account) => account.delete('/me')],
  ['suspension', runSuspensionHandler],
  ['block', (account: Account, other: Account) => account.put(`/me/blocks/${other.id}`)],
])('%s', (_name, endContact) => {
  test("on the recruiter's side cancels the shift and tells the seeker", async () => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server);
    await endContact(recruiter, seeker);
    expect((await seeker.get(url)).body.invitation.status).toBe('cancelled');
    expect(await deliverMailSubjects(server, seeker)).toContain('Your shift is cancelled');
    expect(await server.db.selectFrom('bookings').select('id').execute()).toEqual([]);
  });

  test("on the seeker's side reopens the place and tells the recruiter", async () => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server);
    await endContact(seeker, recruiter);
    expect((await recruiter.get(url)).body).toMatchObject({ status: 'open', accepted_count: 0 });
    expect(await deliverMailSubjects(server, recruiter)).toContain(
      'Someone you booked can no longer come',
    );
  });

  test('leaves an ended shift in the history', async () => {
    const { recruiter, seeker, id } = await createAcceptedOffer(server);
    server.clock.setTime(OFFER.ends_at);
    await endContact(recruiter, seeker);
    expect((await seeker.get('/offers?period=past')).body.items).toMatchObject([{ id }]);
  });
});

test('a block leaves the other invitees alone', async () => {
  const { recruiter, otherSeeker, url } = await createAcceptedOffer(server, 2);
  await recruiter.put(`/me/blocks/${otherSeeker.id}`);
  expect((await recruiter.get(url)).body.status).toBe('filled');
});

test('a seeker cannot accept from a recruiter whom they block', async () => {
  const { recruiter, seeker, url } = await createOffer(server);
  await seeker.put(`/me/blocks/${recruiter.id}`);
  expect((await seeker.post(`${url}/accept`)).body.code).toBe('offer_closed');
});

test("a deleted recruiter's offer stays nameless for 30 days, then is erased", async () => {
  const { recruiter, seeker, url } = await createAcceptedOffer(server);
  await recruiter.delete('/me');
  server.clock.advanceTime(29 * DAY_MS);
  await runScheduledJob(server, 'delete_orphaned_offers');
  expect((await seeker.get(url)).body.recruiter).toBeNull();
  server.clock.advanceTime(DAY_MS);
  await runScheduledJob(server, 'delete_orphaned_offers');
  expect((await seeker.get(url)).status).toBe(404);
});

test("a deleted seeker's invitations are erased at once", async () => {
  const { seeker } = await createAcceptedOffer(server);
  await seeker.delete('/me');
  expect(await server.db.selectFrom('offer_invitations').selectAll().execute()).toEqual([]);
});

test('the export of each side holds the offer and the answer', async () => {
  const { recruiter, seeker, id } = await createAcceptedOffer(server);
  for (const account of [recruiter, seeker]) {
    expect((await account.get('/me/export')).body).toMatchObject({
      offers: [{ id, address: OFFER.address }],
      offer_invitations: [{ candidate_id: seeker.id, status: 'accepted' }],
    });
  }
});
