import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { type Account, createAccount, createVisibleSeekers, signIn } from './accounts';
import type { TestServer } from './test-server';

export const RECRUITER_PROFILE = {
  company_name: 'Chez Paul',
  business_type: 'restaurant',
  contact_name: 'Paul',
};

export async function createRecruiter(server: TestServer, email?: string) {
  const recruiter = email
    ? await signIn(server, 'recruiter', email)
    : await createAccount(server, 'recruiter');
  await recruiter.put('/me/recruiter-profile', RECRUITER_PROFILE);
  return recruiter;
}

export async function createCallableSeeker(server: TestServer) {
  const [seeker] = await createCallableSeekers(server, 1);
  return seeker;
}

export function createCallableSeekers(server: TestServer, seekerCount: number) {
  const identity = { first_name: 'Inès', phone: '06 12 34 56 78', allow_phone: true };
  return createVisibleSeekers(server, seekerCount, { identity });
}

export function openConversation(recruiter: Account, seeker: Account) {
  return recruiter.post('/conversations', { kind: 'hire', candidate_id: seeker.id });
}

export function sendText(sender: Account, conversationId: string, text = 'Hello') {
  return sender.post(`/conversations/${conversationId}/messages`, {
    client_id: randomUUID(),
    text,
  });
}

/** Creates a recruiter, a seeker and their conversation, with no message. */
export async function createEmptyConversation(server: TestServer) {
  const recruiter = await createRecruiter(server);
  const seeker = await createCallableSeeker(server);
  const { status, body } = await openConversation(recruiter, seeker);
  expect(status).toBe(200);
  const id: string = body.id;
  return { recruiter, seeker, id, url: `/conversations/${id}` };
}

/** Like `createEmptyConversation`, with one message from the recruiter. */
export async function createConversation(server: TestServer) {
  const conversation = await createEmptyConversation(server);
  expect((await sendText(conversation.recruiter, conversation.id)).status).toBe(200);
  return conversation;
}
