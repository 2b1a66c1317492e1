import { expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { createConversation, sendText } from '../support/chat';
import { runDueJobs } from '../support/jobs';
import { deliverMails, deliverMailSubjects } from '../support/notifications';
import { createAcceptedOffer } from '../support/offers';
import { createImage, listPhotoFiles } from '../support/photos';
import { fileReport, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function removeContent(reportUrl: string, parts: string[] = []) {
  const agent = await signInStaff(server);
  return agent.post(`${reportUrl}/resolve`, { outcome: 'content_removed', parts });
}

test.each([
  ['dismissed', 'no action'],
  ['content_removed', 'removed the content'],
  ['suspended', 'suspended the account'],
])('the reporter hears the outcome %s', async (outcome, expectedText) => {
  const { seeker, id } = await createConversation(server);
  const reportUrl = await fileReport(seeker, 'thread', id);
  await (await signInStaff(server)).submitForm(`${reportUrl}/resolve`, { outcome, reason: 'Scam' });
  expect(await deliverMails(server, seeker)).toMatchObject([
    { text: expect.stringContaining(expectedText) },
  ]);
  expect((await seeker.get('/me/reports')).body.items).toMatchObject([{ outcome }]);
});

test('a decided report leaves the queue', async () => {
  const agent = await signInStaff(server);
  const reportUrl = await fileReport(
    server.anonymous,
    'cv',
    (await createVisibleSeeker(server)).id,
  );
  expect(await agent.readPage('/staff/reports')).toContain(reportUrl);
  await agent.submitForm(`${reportUrl}/resolve`, { outcome: 'dismissed' });
  expect(await agent.readPage('/staff/reports')).not.toContain(reportUrl);
});

test('of two concurrent decisions, one applies', async () => {
  const agent = await signInStaff(server);
  const reportUrl = await fileReport(
    server.anonymous,
    'cv',
    (await createVisibleSeeker(server)).id,
  );
  const responses = await Promise.all(
    ['dismissed', 'suspended'].map((outcome) =>
      agent.post(`${reportUrl}/resolve`, { outcome, reason: 'Scam' }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
});

test('removal erases the chosen parts of a CV, their XP and the photo files', async () => {
  const seeker = await createVisibleSeeker(server, {
    motivation: { motivation: 'a'.repeat(100) },
    skills: { skills: ['Wine'] },
  });
  await seeker.put('/me/photo', await createImage().png().toBuffer());
  await removeContent(await fileReport(server.anonymous, 'cv', seeker.id), ['photo', 'motivation']);
  expect((await seeker.get('/me/cv')).body).toMatchObject({
    photo_url: null,
    motivation: '',
    skills: ['Wine'],
    xp: 40,
  });
  expect(await listPhotoFiles(server)).toEqual([]);
});

test('removal from a CV needs at least one part', async () => {
  const reportUrl = await fileReport(
    server.anonymous,
    'cv',
    (await createVisibleSeeker(server)).id,
  );
  expect((await removeContent(reportUrl)).status).toBe(400);
});

test('the author hears of a removal', async () => {
  const seeker = await createVisibleSeeker(server);
  await removeContent(await fileReport(server.anonymous, 'cv', seeker.id), ['identity']);
  expect(await deliverMailSubjects(server, seeker)).toEqual(['We removed part of your CV']);
});

test("removal erases the author's messages and keeps the reporter's", async () => {
  const { seeker, id, url } = await createConversation(server);
  await sendText(seeker, id, 'No thanks');
  await removeContent(await fileReport(seeker, 'thread', id));
  expect((await seeker.get(`${url}/messages`)).body.items).toMatchObject([
    { text: '[…]' },
    { text: 'No thanks' },
  ]);
});

test('removal erases the names of a business', async () => {
  const { recruiter, seeker, url } = await createConversation(server);
  await removeContent(await fileReport(seeker, 'business', recruiter.id));
  expect((await seeker.get(url)).body.counterpart).toMatchObject({
    company_name: '[…]',
    contact_name: '[…]',
  });
});

test('removal cancels an offer and erases its text', async () => {
  const { seeker, id, url } = await createAcceptedOffer(server, 1, { note: 'Bring 50 euros' });
  await removeContent(await fileReport(seeker, 'offer', id));
  expect((await seeker.get(url)).body).toMatchObject({
    status: 'cancelled',
    address: '[…]',
    note: '',
  });
});

test('a removed first name leaves shortlists too', async () => {
  const { recruiter, seeker } = await createConversation(server);
  await recruiter.put(`/me/shortlist/${seeker.id}`, {});
  await removeContent(await fileReport(recruiter, 'cv', seeker.id), ['identity']);
  expect((await recruiter.get('/me/shortlist')).body.items).toMatchObject([
    { candidate: { first_name: '' } },
  ]);
});

test('a removed message is not pushed afterwards', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await seeker.put('/me/device', { push_token: 'ExponentPushToken[seeker]' });
  await sendText(recruiter, id, 'Pay the fee first');
  await removeContent(await fileReport(seeker, 'thread', id));
  await runDueJobs(server);
  expect(server.pushes).toMatchObject([{ title: 'We have reviewed your report' }]);
});
