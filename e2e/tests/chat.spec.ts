import { DESKTOP_CONTEXT } from '../support/browser-options';
import {
  getMessageBubble,
  sendMessageThroughApi,
  sendMessageThroughUi,
  startConversation,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { SCRIPTLESS_PATH } from '../support/sign-in';

const LONG_HISTORY = Array.from({ length: 60 }, (_, index) => `Message ${index + 1}`);

test('two browsers exchange messages and read states live', async ({ server, openPage }) => {
  const { id, recruiter, seeker } = await startConversation(server, []);
  const seekerPage = await openPage('/messages', seeker);
  await seekerPage.getByText('No messages yet').waitFor();
  const recruiterPage = await openPage(`/thread/${id}`, recruiter);

  await sendMessageThroughUi(recruiterPage, 'Are you free tonight?');
  await expect(seekerPage.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(recruiterPage.getByText(/· Sent$/)).toBeVisible();

  await seekerPage.getByRole('button', { name: /^Le Comptoir Vert, 1 unread/ }).click();
  await expect(recruiterPage.getByText(/· Read$/)).toBeVisible();

  await sendMessageThroughUi(seekerPage, 'Yes, <b>from six</b>');
  await expect(getMessageBubble(recruiterPage, 'Yes, <b>from six</b>')).toBeVisible();
});

test('a retry after a lost response stores the message once', async ({ server, openPage }) => {
  const { id, seeker } = await startConversation(server);
  await seeker.post(`/conversations/${id}/read`, { seq: 1 });
  const page = await openPage(SCRIPTLESS_PATH, seeker, { isNew: true });
  // The socket, or the catch-up after a health check, would confirm the message without a retry.
  await page.routeWebSocket('**/events', () => undefined);
  await page.route('**/health', (route) => route.abort());
  await page.goto(`/thread/${id}`);
  await getMessageBubble(page, 'Are you free tonight?').waitFor();
  await page.route(
    '**/conversations/*/messages',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await sendMessageThroughUi(page, 'From six');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(getMessageBubble(page, 'From six')).toHaveCount(1);
  expect(await seeker.get(`/conversations/${id}`)).toMatchObject({ last_message: { seq: 2 } });
});

test('scrolling up loads older history', async ({ server, openPage }) => {
  const { id, seeker } = await startConversation(server, LONG_HISTORY);
  const page = await openPage(`/thread/${id}`, seeker);
  await expect(getMessageBubble(page, 'Message 60')).toBeInViewport();

  await page.getByRole('region', { name: 'Message history' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getMessageBubble(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('the latest message stays visible when a keyboard shrinks the page', async ({
  server,
  openPage,
}) => {
  const { id, seeker } = await startConversation(server, LONG_HISTORY);
  const page = await openPage(`/thread/${id}`, seeker);
  await expect(getMessageBubble(page, 'Message 60')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByLabel('Your message')).toBeInViewport();
  await expect(getMessageBubble(page, 'Message 60')).toBeInViewport();
});

test('the latest message is visible after returning from the CV', async ({ server, openPage }) => {
  const { id, recruiter, seeker } = await startConversation(server, LONG_HISTORY);
  const page = await openPage(`/thread/${id}`, recruiter);
  await getMessageBubble(page, 'Message 60').waitFor();
  await page.getByRole('button', { name: /View CV/ }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).waitFor();
  await sendMessageThroughApi(seeker, id, 'From six');
  await page.goBack();

  await expect(getMessageBubble(page, 'From six')).toBeInViewport();
});

test('beside the list, Enter sends and Shift+Enter adds a line', async ({ server, openPage }) => {
  const { id, seeker } = await startConversation(server);
  const page = await openPage('/messages', seeker, DESKTOP_CONTEXT);
  await page.getByRole('button', { name: /^Le Comptoir Vert/ }).click();
  for (const key of ['a', 'Shift+Enter', 'b', 'Enter'])
    await page.getByLabel('Your message').press(key);

  await expect
    .poll(() => seeker.get(`/conversations/${id}`))
    .toMatchObject({ last_message: { text: 'a\nb' } });
  await expect(page.getByRole('button', { name: /You: a/ })).toBeVisible();
});

test('a block hides the thread and closes it for the other side', async ({ server, openPage }) => {
  const { id, recruiter, seeker } = await startConversation(server);
  const recruiterPage = await openPage(`/thread/${id}`, recruiter);
  const page = await openPage(`/thread/${id}`, seeker);
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'Block Le Comptoir Vert' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect(recruiterPage.getByText('This conversation is closed.')).toBeVisible();
});

test('unblocking in Settings restores the thread', async ({ server, openPage }) => {
  const { recruiter, seeker } = await startConversation(server);
  await seeker.put(`/me/blocks/${recruiter.id}`);
  const page = await openPage('/settings', seeker);
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: 'Unblock Le Comptoir Vert' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /^Messages/ }).click();

  await expect(page.getByRole('button', { name: /^Le Comptoir Vert/ })).toBeVisible();
});
