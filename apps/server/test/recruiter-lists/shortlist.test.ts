import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { createCallableSeekers, createRecruiter, openConversation } from '../support/chat';
import { sendOffer } from '../support/offers';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function createShortlist() {
  const recruiter = await createRecruiter(server);
  const seeker = await createVisibleSeeker(server);
  const url = `/me/shortlist/${seeker.id}`;
  expect((await recruiter.put(url, { note: 'Punctual' })).status).toBe(204);
  const listEntries = async () => (await recruiter.get('/me/shortlist')).body.items;
  return { recruiter, seeker, url, listEntries };
}

test('available people come first, with their card', async () => {
  const { recruiter, seeker, listEntries } = await createShortlist();
  const hiddenSeeker = await createVisibleSeeker(server);
  server.clock.advanceTime(1);
  await recruiter.put(`/me/shortlist/${hiddenSeeker.id}`, {});
  await hiddenSeeker.put('/me/availability', { is_available: false });
  expect(await listEntries()).toMatchObject([
    { candidate: { is_available: true }, card: { id: seeker.id, xp: 40 } },
    { candidate: { is_available: false }, card: null },
  ]);
});

test.each([
  [{}, 'Punctual'],
  [{ note: '' }, ''],
])('saving %j again leaves the note %j', async (body, note) => {
  const { recruiter, url, listEntries } = await createShortlist();
  await recruiter.put(url, body);
  expect(await listEntries()).toMatchObject([{ note }]);
});

test("a hidden candidate's later edits stay private", async () => {
  const { seeker, listEntries } = await createShortlist();
  await seeker.put('/me/availability', { is_available: false });
  await seeker.put('/me/cv/identity', { first_name: 'Secret' });
  expect(await listEntries()).toMatchObject([
    { candidate: { first_name: 'Inès', main_activity_id: null, can_view_cv: false } },
  ]);
});

test('a hidden candidate cannot be added', async () => {
  const { seeker, url } = await createShortlist();
  await seeker.put('/me/availability', { is_available: false });
  const otherRecruiter = await createRecruiter(server);
  expect((await otherRecruiter.put(url, {})).status).toBe(404);
});

test('a shortlist holds 200 people at most', async () => {
  const { recruiter } = await createShortlist();
  await sql`
    with seekers as (
      insert into users (email, role, locale, created_at)
      select index || '@example.com', 'seeker', 'fr', now() from generate_series(1, 199) as index
      returning id
    )
    insert into shortlist_entries select ${recruiter.id}, id, '', '', now() from seekers`.execute(
    server.db,
  );
  const seeker = await createVisibleSeeker(server);
  expect((await recruiter.put(`/me/shortlist/${seeker.id}`, {})).body.code).toBe('list_full');
});

test('an entry can be removed', async () => {
  const { recruiter, url, listEntries } = await createShortlist();
  await recruiter.delete(url);
  expect(await listEntries()).toEqual([]);
});

test("a note is in its author's export only", async () => {
  const { recruiter, seeker } = await createShortlist();
  expect((await recruiter.get('/me/export')).body.shortlist).toMatchObject([{ note: 'Punctual' }]);
  expect(JSON.stringify((await seeker.get('/me/export')).body)).not.toContain('Punctual');
});

test.each(['recruiter', 'seeker'] as const)('deleting the %s erases the entry', async (role) => {
  await (await createShortlist())[role].delete('/me');
  expect(await server.db.selectFrom('shortlist_entries').selectAll().execute()).toEqual([]);
});

test('marks name whom the caller shortlisted, wrote to or called', async () => {
  const recruiter = await createRecruiter(server);
  const seekers = await createCallableSeekers(server, 4);
  const [shortlisted, invited, called, uncontacted] = seekers;
  await recruiter.put(`/me/shortlist/${shortlisted.id}`, {});
  await sendOffer(recruiter, [invited]);
  await recruiter.get(`/candidates/${called.id}/phone`);
  await openConversation(recruiter, uncontacted);
  await sendOffer(await createRecruiter(server), [uncontacted]);

  const candidate_ids = seekers.map(({ id }) => id);
  expect((await recruiter.post('/me/candidate-marks', { candidate_ids })).body).toEqual({
    shortlisted_ids: [shortlisted.id],
    contacted_ids: [invited.id, called.id],
  });
});

test('a block without a conversation removes the Call button of that entry alone', async () => {
  const recruiter = await createRecruiter(server);
  const seekers = await createCallableSeekers(server, 3);
  for (const seeker of seekers) await recruiter.put(`/me/shortlist/${seeker.id}`, {});
  await seekers[1].put(`/me/blocks/${recruiter.id}`);
  const { items } = (await recruiter.get('/me/shortlist')).body;
  expect(items.filter(({ candidate }) => !candidate.can_call)).toMatchObject([
    { candidate: { id: seekers[1].id } },
  ]);
});
