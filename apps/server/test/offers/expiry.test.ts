import { HOUR_MS } from '@onhand/core/durations';
import { expect, onTestFinished, test } from 'vitest';
import { expireOffersJob } from '../../src/features/offers/expiry';
import { enqueueJob, startJobRunner } from '../../src/lib/jobs';
import { runScheduledJob } from '../support/jobs';
import { deliverMailSubjects } from '../support/notifications';
import { createAcceptedOffer, createOffer, OFFER } from '../support/offers';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const EXPIRY_SUBJECT = 'Your offer expired before it was filled';

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

test('an offer closes when its shift starts, even before the job runs', async () => {
  const { seeker, url } = await createOffer(server);
  server.clock.setTime(OFFER.starts_at);
  expect((await seeker.post(`${url}/accept`)).body.code).toBe('offer_closed');
});

test('an offer for a shift that has just started stays open for an hour', async () => {
  server.clock.setTime('2040-01-02T18:05:00Z');
  const { seeker, url } = await createOffer(server);
  expect((await seeker.get(url)).body).toMatchObject({
    status: 'open',
    expires_at: '2040-01-02T19:05:00.000Z',
  });
});

test('accepted places outlive the expiry', async () => {
  const { seeker, url } = await createAcceptedOffer(server, 1, { places: 2 });
  server.clock.setTime(OFFER.starts_at);
  await runScheduledJob(server, 'expire_offers');
  expect((await seeker.get(url)).body).toMatchObject({
    status: 'expired',
    invitation: { status: 'accepted' },
  });
});

test('the recruiter is told once', async () => {
  const { recruiter } = await createOffer(server);
  await runScheduledJob(server, 'expire_offers');
  server.clock.setTime(OFFER.starts_at);
  await runScheduledJob(server, 'expire_offers');
  await runScheduledJob(server, 'expire_offers');
  expect(await deliverMailSubjects(server, recruiter)).toEqual([EXPIRY_SUBJECT]);
});

test('a filled offer is not announced as expired', async () => {
  const { recruiter } = await createAcceptedOffer(server);
  server.clock.setTime(OFFER.starts_at);
  await runScheduledJob(server, 'expire_offers');
  expect(await deliverMailSubjects(server, recruiter)).not.toContain(EXPIRY_SUBJECT);
});

test('a restarted job runner announces an expiry that fell in its downtime', async () => {
  const firstRunner = startJobRunner(server.services, [expireOffersJob]);
  const { recruiter, seeker, id } = await createOffer(server);
  await firstRunner.stop();

  server.clock.setTime(OFFER.starts_at);
  server.clock.advanceTime(HOUR_MS);
  const client = await openAuthenticatedSocket(origin, seeker);
  // The occurrence that the schedule would enqueue within a minute.
  await enqueueJob(server.db, expireOffersJob, {}, { runAt: new Date(0) });
  const secondRunner = startJobRunner(server.services, [expireOffersJob]);
  onTestFinished(() => secondRunner.stop());

  await client.expectFrame({ type: 'offer.changed', offer_id: id });
  expect(await deliverMailSubjects(server, recruiter)).toEqual([EXPIRY_SUBJECT]);
});
