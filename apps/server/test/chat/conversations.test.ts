import { DAY_MS, HOUR_MS, SECOND_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { openHireConversations } from '../../src/features/chat/open-conversations';
import { type Account, signIn } from '../support/accounts';
import {
  createCallableSeeker,
  createCallableSeekers,
  createConversation,
  createEmptyConversation,
  createRecruiter,
  openConversation,
  RECRUITER_PROFILE,
  sendText,
} from '../support/chat';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function openConversations(recruiter: Account, seekers: Account[]) {
  return Promise.all(seekers.map((seeker) => openConversation(recruiter, seeker)));
}

function listStoredConversations() {
  return server.db.selectFrom('conversations').select('id').execute();
}

test('a recruiter needs a profile to open a conversation', async () => {
  const recruiter = await signIn(server, 'recruiter');
  const { body } = await openConversation(recruiter, await createCallableSeeker(server));
  expect(body.code).toBe('profile_required');
});

test('saving a profile replaces the previous one', async () => {
  const recruiter = await createRecruiter(server);
  await recruiter.put('/me/recruiter-profile', { ...RECRUITER_PROFILE, company_name: ' Le  Zinc' });
  expect((await recruiter.get('/me/recruiter-profile')).body.company_name).toBe('Le Zinc');
});

test('a seeker cannot open a hire conversation', async () => {
  const [seeker, otherSeeker] = await createCallableSeekers(server, 2);
  expect((await openConversation(seeker, otherSeeker)).body.code).toBe('forbidden');
});

test('a seeker does not see a conversation before its first message', async () => {
  const { seeker, url } = await createEmptyConversation(server);
  expect((await seeker.get('/conversations')).body.items).toEqual([]);
  expect((await seeker.get(url)).status).toBe(404);
});

test("a seeker's list shows the business, the last message and the unread count", async () => {
  const { recruiter, seeker } = await createConversation(server);
  expect((await seeker.get('/conversations')).body.items).toMatchObject([
    {
      id: `hire-${recruiter.id}-${seeker.id}`,
      counterpart: { role: 'recruiter', id: recruiter.id, ...RECRUITER_PROFILE },
      last_message: { text: 'Hello', sender_role: 'recruiter' },
      unread_count: 1,
      can_call: false,
    },
  ]);
});

test("a recruiter's conversation has can_call but no phone number or email", async () => {
  const { recruiter, url } = await createConversation(server);
  const { body } = await recruiter.get(url);
  expect(body).toMatchObject({ counterpart: { first_name: 'Inès' }, can_call: true });
  expect(JSON.stringify(body)).not.toMatch(/612345678|@/);
});

test('the list pages by latest activity, with no repeat among equal times', async () => {
  const recruiter = await createRecruiter(server);
  const responses = await openConversations(recruiter, await createCallableSeekers(server, 30));
  const { body: support } = await recruiter.post('/conversations', { kind: 'support' });
  server.clock.advanceTime(SECOND_MS);
  await sendText(recruiter, support.id);

  const { body: firstPage } = await recruiter.get('/conversations');
  const { body: lastPage } = await recruiter.get(`/conversations?cursor=${firstPage.next_cursor}`);
  const hireIds = responses.map(({ body }) => body.id);
  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds[0]).toBe(support.id);
  expect(listedIds.slice(1).sort()).toEqual(hireIds.sort());
  expect(lastPage.next_cursor).toBeNull();
});

describe('the daily limit of new conversations', () => {
  async function exhaustDailyLimit() {
    const recruiter = await createRecruiter(server);
    const [extraSeeker, ...seekers] = await createCallableSeekers(server, 31);
    await openConversations(recruiter, seekers);
    return { recruiter, seekers, extraSeeker };
  }

  test('60 concurrent attempts leave exactly 30', async () => {
    const recruiter = await createRecruiter(server);
    const responses = await openConversations(recruiter, await createCallableSeekers(server, 60));
    expect(responses.filter(({ body }) => body.code === 'thread_limit_reached')).toHaveLength(30);
    expect(await listStoredConversations()).toHaveLength(30);
  });

  test('a refusal says when the next conversation is possible', async () => {
    const { recruiter, extraSeeker } = await exhaustDailyLimit();
    server.clock.advanceTime(DAY_MS - HOUR_MS);
    expect((await openConversation(recruiter, extraSeeker)).headers['retry-after']).toBe('3600');
    server.clock.advanceTime(HOUR_MS);
    expect((await openConversation(recruiter, extraSeeker)).status).toBe(200);
  });

  test('reopening is free', async () => {
    const { recruiter, seekers } = await exhaustDailyLimit();
    expect((await openConversation(recruiter, seekers[0])).status).toBe(200);
  });

  test('signing up again does not reset it', async () => {
    const { recruiter, extraSeeker } = await exhaustDailyLimit();
    await recruiter.delete('/me');
    const newAccount = await createRecruiter(server, recruiter.email);
    expect((await openConversation(newAccount, extraSeeker)).status).toBe(429);
  });

  test('a batch that exceeds it is refused whole, with the remaining count', async () => {
    const { recruiter } = await createEmptyConversation(server);
    const { body: user } = await recruiter.get('/me');
    const candidateIds = (await createCallableSeekers(server, 30)).map(({ id }) => id);
    await expect(
      runTransaction(server.services, (context) =>
        openHireConversations(context, user, candidateIds),
      ),
    ).rejects.toMatchObject({ details: { fields: { candidate_ids: { limit: 29 } } } });
    expect(await listStoredConversations()).toHaveLength(1);
  });
});
