import { DAY_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { type Account, createVisibleSeeker } from '../support/accounts';
import {
  createCallableSeeker,
  createCallableSeekers,
  createConversation,
  createRecruiter,
} from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function revealPhone(recruiter: Account, seeker: Account) {
  return recruiter.get(`/candidates/${seeker.id}/phone`);
}

function revealPhones(recruiter: Account, seekers: Account[]) {
  return Promise.all(seekers.map((seeker) => revealPhone(recruiter, seeker)));
}

function listReveals() {
  return server.db.selectFrom('phone_reveals').selectAll().execute();
}

test('a recruiter gets the number, which no cache may store', async () => {
  const recruiter = await createRecruiter(server);
  expect(await revealPhone(recruiter, await createCallableSeeker(server))).toMatchObject({
    body: { phone: '+33612345678', formatted_phone: '06 12 34 56 78' },
    headers: { 'cache-control': 'no-store' },
  });
});

test('the number is withheld without allow_phone', async () => {
  const identity = { first_name: 'Inès', phone: '0612345678', allow_phone: false };
  const seeker = await createVisibleSeeker(server, { identity });
  expect((await revealPhone(await createRecruiter(server), seeker)).status).toBe(404);
});

test.each([
  ['seeker', 'recruiter'],
  ['recruiter', 'seeker'],
] as const)('the number is withheld when the %s blocks the %s', async (blocker, blocked) => {
  const conversation = await createConversation(server);
  const { recruiter, seeker } = conversation;
  await conversation[blocker].put(`/me/blocks/${conversation[blocked].id}`);
  expect((await revealPhone(recruiter, seeker)).status).toBe(404);
  expect((await recruiter.get(`/candidates/${seeker.id}`)).body.can_call).toBe(false);
});

test('60 concurrent reveals give exactly 30 numbers', async () => {
  const recruiter = await createRecruiter(server);
  const responses = await revealPhones(recruiter, await createCallableSeekers(server, 60));
  expect(responses.filter(({ body }) => body.phone)).toHaveLength(30);
  expect(responses.filter(({ body }) => body.code === 'phone_limit_reached')).toHaveLength(30);
});

test('repeated reveals of one candidate count once', async () => {
  const seeker = await createCallableSeeker(server);
  const responses = await revealPhones(await createRecruiter(server), Array(31).fill(seeker));
  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  expect(await listReveals()).toHaveLength(1);
});

test('signing up again does not reset the limit', async () => {
  const recruiter = await createRecruiter(server);
  const [extraSeeker, ...seekers] = await createCallableSeekers(server, 31);
  await revealPhones(recruiter, seekers);
  await recruiter.delete('/me');
  const newAccount = await createRecruiter(server, recruiter.email);
  expect((await revealPhone(newAccount, extraSeeker)).status).toBe(429);
});

test.each([
  [89, 1],
  [90, 0],
])('after %i days the log holds %i reveals', async (dayCount, expectedCount) => {
  await revealPhone(await createRecruiter(server), await createCallableSeeker(server));
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'delete_expired_phone_reveals');
  expect(await listReveals()).toHaveLength(expectedCount);
});
