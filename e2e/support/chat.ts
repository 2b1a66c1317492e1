import { randomUUID } from 'node:crypto';
import type { Conversation } from '@onhand/core/contract/chat';
import type { Locator, Page } from '@playwright/test';
import { type Account, createRecruiter, createVisibleSeeker, type SignInServer } from './accounts';

interface StartedConversation {
  id: string;
  recruiter: Account;
  seeker: Account;
}

export async function sendMessageThroughApi(
  sender: Account,
  conversationId: string,
  text: string,
): Promise<void> {
  await sender.post(`/conversations/${conversationId}/messages`, { client_id: randomUUID(), text });
}

/** Creates a recruiter and a seeker, and sends `texts` from the recruiter. */
export async function startConversation(
  server: SignInServer,
  texts = ['Are you free tonight?'],
): Promise<StartedConversation> {
  const seeker = await createVisibleSeeker(server);
  const recruiter = await createRecruiter(server);
  const { id } = await recruiter.post<Conversation>('/conversations', {
    kind: 'hire',
    candidate_id: seeker.id,
  });
  for (const text of texts) await sendMessageThroughApi(recruiter, id, text);
  return { id, recruiter, seeker };
}

export async function sendMessageThroughUi(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getMessageBubble(page: Page, text: string): Locator {
  return page.getByRole('region', { name: 'Message history' }).getByText(text, { exact: true });
}
