import { expect, test } from 'vitest';
import type { Account } from '../support/accounts';
import {
  createCallableSeeker,
  createConversation,
  createEmptyConversation,
  createRecruiter,
  openConversation,
  sendText,
} from '../support/chat';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function hideSeeker(seeker: Account) {
  return seeker.put('/me/availability', { is_available: false });
}

async function getAccessStatuses(recruiter: Account, seeker: Account) {
  const cv = await recruiter.get(`/candidates/${seeker.id}`);
  const phone = await recruiter.get(`/candidates/${seeker.id}/phone`);
  return { cv: cv.status, phone: phone.status };
}

test('a hidden candidate gets no new conversation', async () => {
  const seeker = await createCallableSeeker(server);
  await hideSeeker(seeker);
  expect((await openConversation(await createRecruiter(server), seeker)).status).toBe(404);
});

test('a hidden candidate gets no first message', async () => {
  const { recruiter, seeker, id } = await createEmptyConversation(server);
  await hideSeeker(seeker);
  expect((await sendText(recruiter, id)).status).toBe(404);
});

test('a conversation that holds a message stays open', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await hideSeeker(seeker);
  expect((await openConversation(recruiter, seeker)).status).toBe(200);
  expect((await sendText(recruiter, id)).status).toBe(200);
});

test('an unanswered recruiter loses the CV and the number', async () => {
  const { recruiter, seeker, url } = await createConversation(server);
  await hideSeeker(seeker);
  expect(await getAccessStatuses(recruiter, seeker)).toEqual({ cv: 404, phone: 404 });
  expect((await recruiter.get(url)).body).toMatchObject({
    can_call: false,
    counterpart: { can_view_cv: false, main_activity_id: null },
  });
});

test('only the answered recruiter keeps the CV and the number', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  const otherRecruiter = await createRecruiter(server);
  await sendText(seeker, id);
  await hideSeeker(seeker);
  expect(await getAccessStatuses(recruiter, seeker)).toEqual({ cv: 200, phone: 200 });
  expect(await getAccessStatuses(otherRecruiter, seeker)).toEqual({ cv: 404, phone: 404 });
});

test('a block ends the access of an answered recruiter', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await sendText(seeker, id);
  await hideSeeker(seeker);
  await seeker.put(`/me/blocks/${recruiter.id}`);
  expect(await getAccessStatuses(recruiter, seeker)).toEqual({ cv: 404, phone: 404 });
});
