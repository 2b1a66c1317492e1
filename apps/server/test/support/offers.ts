import { expect } from 'vitest';
import { type Account, LYON, WAITER } from './accounts';
import { createCallableSeekers, createRecruiter } from './chat';
import type { TestServer } from './test-server';

/** 19:00 to 23:00 in Lyon, on the test clock's first day. */
export const OFFER = {
  activity_id: WAITER,
  city_id: LYON,
  starts_at: '2040-01-02T18:00:00.000Z',
  ends_at: '2040-01-02T22:00:00.000Z',
  hourly_rate: 14.5,
  address: '12 rue Mercière, Lyon',
  places: 1,
};

export function sendOffer(recruiter: Account, seekers: { id: string }[], fields: object = {}) {
  const candidate_ids = seekers.map((seeker) => seeker.id);
  return recruiter.post('/offers', { ...OFFER, candidate_ids, ...fields });
}

/** Creates a recruiter and their offer to `seekerCount` new seekers. `fields` overrides `OFFER`. */
export async function createOffer(server: TestServer, seekerCount = 1, fields: object = {}) {
  const recruiter = await createRecruiter(server);
  const seekers = await createCallableSeekers(server, seekerCount);
  const { status, body } = await sendOffer(recruiter, seekers, fields);
  expect(status).toBe(200);
  const id: string = body.id;
  const [seeker, otherSeeker] = seekers;
  return { recruiter, seekers, seeker, otherSeeker, id, url: `/offers/${id}` };
}

/** Like `createOffer`, accepted by `seeker`. */
export async function createAcceptedOffer(
  server: TestServer,
  seekerCount = 1,
  fields: object = {},
) {
  const offer = await createOffer(server, seekerCount, fields);
  expect((await offer.seeker.post(`${offer.url}/accept`)).status).toBe(200);
  return offer;
}
