import { expect, test } from 'vitest';
import { signIn } from '../support/accounts';
import { createConversation, RECRUITER_PROFILE } from '../support/chat';
import { deliverMails } from '../support/notifications';
import { requestVerification, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function createRequest() {
  const { recruiter, seeker, url } = await createConversation(server);
  const agent = await signInStaff(server);
  const requestUrl = await requestVerification(server, recruiter);
  return {
    recruiter,
    agent,
    requestUrl,
    approveRequest: () => agent.post(`${requestUrl}/decide`, { status: 'approved' }),
    updateProfile: (changes: object) =>
      recruiter.put('/me/recruiter-profile', { ...RECRUITER_PROFILE, ...changes }),
    isMarkShown: async () => (await seeker.get(url)).body.counterpart.is_verified,
  };
}

test('a request needs a profile', async () => {
  const recruiter = await signIn(server, 'recruiter');
  const { body } = await recruiter.put('/me/verification', {
    company_number: '123456782',
    website: 'example.com',
  });
  expect(body.code).toBe('profile_required');
});

test('seekers see the mark once an agent approves', async () => {
  const { approveRequest, isMarkShown } = await createRequest();
  expect(await isMarkShown()).toBe(false);
  await approveRequest();
  expect(await isMarkShown()).toBe(true);
});

test('a recruiter cannot set the mark', async () => {
  const { updateProfile, isMarkShown } = await createRequest();
  await updateProfile({ is_verified: true, verified_at: '2040-01-01' });
  expect(await isMarkShown()).toBe(false);
});

test.each([
  [{ company_name: 'Le Grand Palace' }, false],
  [{ contact_name: 'Marie' }, true],
])('after the change %j, is_verified is %s', async (changes, expected) => {
  const { approveRequest, updateProfile, isMarkShown } = await createRequest();
  await approveRequest();
  await updateProfile(changes);
  expect(await isMarkShown()).toBe(expected);
});

test('an approval does not apply to a name that the agent did not review', async () => {
  const { recruiter, approveRequest, updateProfile, isMarkShown } = await createRequest();
  await updateProfile({ company_name: 'Le Grand Palace' });
  await requestVerification(server, recruiter);
  expect((await approveRequest()).status).toBe(409);
  expect(await isMarkShown()).toBe(false);
});

test('a renaming that races an approval leaves no mark', async () => {
  const { approveRequest, updateProfile, isMarkShown } = await createRequest();
  await Promise.all([approveRequest(), updateProfile({ company_name: 'Le Grand Palace' })]);
  expect(await isMarkShown()).toBe(false);
});

test('the recruiter receives the reason of a rejection', async () => {
  const { recruiter, agent, requestUrl } = await createRequest();
  const decision = { status: 'rejected', rejection_reason: 'The number is not yours.' };
  await agent.submitForm(`${requestUrl}/decide`, decision);
  expect((await recruiter.get('/me/verification')).body).toMatchObject(decision);
  expect((await deliverMails(server, recruiter))[0].text).toContain(decision.rejection_reason);
});

test('the export holds the request', async () => {
  const { recruiter } = await createRequest();
  expect((await recruiter.get('/me/export')).body.verification_request).toMatchObject({
    company_number: '123456782',
    website: 'https://chez-paul.example.com/',
  });
});

test('deleting the account removes its request from the queue', async () => {
  const { recruiter, agent, requestUrl } = await createRequest();
  expect(await agent.readPage('/staff/verifications')).toContain(requestUrl);
  await recruiter.delete('/me');
  expect(await agent.readPage('/staff/verifications')).not.toContain(requestUrl);
});
