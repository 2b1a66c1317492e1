import { DAY_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { createVisibleSeeker, signIn } from '../support/accounts';
import type { ApiClient } from '../support/api-client';
import {
  createCallableSeeker,
  createConversation,
  createRecruiter,
  sendText,
} from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { createOffer, OFFER } from '../support/offers';
import { createImage } from '../support/photos';
import { askSupport, fileReport, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function getReportStatus(reporter: ApiClient, kind: string, target_id: string) {
  return (await reporter.post('/reports', { kind, target_id, reason: 'spam' })).status;
}

test('a signed-out visitor can report ten CVs a day', async () => {
  const { id } = await createVisibleSeeker(server);
  const statuses = await Promise.all(
    Array.from({ length: 11 }, () => getReportStatus(server.anonymous, 'cv', id)),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(200), 429]);
});

test('a signed-out visitor cannot report a thread', async () => {
  const { id } = await createConversation(server);
  expect(await getReportStatus(server.anonymous, 'thread', id)).toBe(401);
});

test('a hidden CV cannot be reported', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/availability', { is_available: false });
  expect(await getReportStatus(server.anonymous, 'cv', seeker.id)).toBe(404);
});

test.each(['business', 'thread', 'offer'])(
  'only the seeker concerned can report a %s',
  async (kind) => {
    const { recruiter, seeker, id } = await createOffer(server);
    const targetId = {
      business: recruiter.id,
      thread: `hire-${recruiter.id}-${seeker.id}`,
      offer: id,
    }[kind];
    expect(await getReportStatus(await signIn(server, 'seeker'), kind, targetId)).toBe(404);
    expect(await getReportStatus(seeker, kind, targetId)).toBe(200);
  },
);

test('a seeker can report a business that only took their number', async () => {
  const [seeker, recruiter] = [await createCallableSeeker(server), await createRecruiter(server)];
  await recruiter.get(`/candidates/${seeker.id}/phone`);
  expect(await getReportStatus(seeker, 'business', recruiter.id)).toBe(200);
});

test('a thread can be reported after blocking', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await seeker.put(`/me/blocks/${recruiter.id}`);
  expect(await getReportStatus(seeker, 'thread', id)).toBe(200);
});

test('a thread can be reported after its other member deleted their account', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await recruiter.delete('/me');
  expect(await getReportStatus(seeker, 'thread', id)).toBe(200);
});

test('a support conversation cannot be reported', async () => {
  const seeker = await signIn(server, 'seeker');
  const { conversationId } = await askSupport(seeker);
  expect(await getReportStatus(seeker, 'thread', conversationId)).toBe(404);
});

test("one's own CV cannot be reported", async () => {
  const seeker = await createVisibleSeeker(server);
  expect(await getReportStatus(seeker, 'cv', seeker.id)).toBe(400);
});

test("the copy of a CV and its photo survives the author's deletion", async () => {
  const seeker = await createVisibleSeeker(server, { motivation: { motivation: 'Rude words' } });
  const { body: cv } = await seeker.put('/me/photo', await createImage().png().toBuffer());
  const { body: photo } = await server.anonymous.get(cv.photo_url);
  const reportUrl = await fileReport(server.anonymous, 'cv', seeker.id);
  await seeker.delete('/me');
  const html = await (await signInStaff(server)).readPage(reportUrl);
  expect(html).toContain('Rude words');
  expect(html).toContain(photo.toString('base64'));
});

test('the copy of an offer shows its terms', async () => {
  const { seeker, id } = await createOffer(server, 1, { note: 'Bring 50 euros' });
  const html = await (await signInStaff(server)).readPage(await fileReport(seeker, 'offer', id));
  expect(html).toMatch(new RegExp(`€14.50/h.*${OFFER.address}.*Bring 50 euros`));
});

test('staff see no message that was sent after the report', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await sendText(recruiter, id, 'Earlier words');
  const reportUrl = await fileReport(seeker, 'thread', id);
  await sendText(recruiter, id, 'Later words');
  const html = await (await signInStaff(server)).readPage(reportUrl);
  expect(html.match(/(Earlier|Later) words/g)).toEqual(['Earlier words']);
});

test.each([
  [179, 1],
  [180, 0],
])('after %i days, %i reports remain', async (dayCount, expectedCount) => {
  await fileReport(server.anonymous, 'cv', (await createVisibleSeeker(server)).id);
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'delete_expired_reports');
  expect(await server.db.selectFrom('reports').select('id').execute()).toHaveLength(expectedCount);
});

test("a report is in the reporter's export and not in the author's", async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await fileReport(seeker, 'thread', id, 'Asked for money');
  expect((await seeker.get('/me/export')).body.reports).toMatchObject([
    { details: 'Asked for money' },
  ]);
  expect((await recruiter.get('/me/export')).body.reports).toEqual([]);
});

test("deleting the reporter's account leaves the report without a reporter", async () => {
  const recruiter = await createRecruiter(server);
  await fileReport(recruiter, 'cv', (await createVisibleSeeker(server)).id);
  await recruiter.delete('/me');
  expect(await server.db.selectFrom('reports').select('reporter_id').execute()).toEqual([
    { reporter_id: null },
  ]);
});
