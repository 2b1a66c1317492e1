import { SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';

import { CONVERSATION_ID, sendMessagesAs } from '../support/chat';
import { api } from '../support/in-memory-api';
import { chat } from '../support/in-memory-chat';
import { createOffer, serveOffers } from '../support/offers';
import { advanceTime, pressControl, renderApp, terminateApp } from '../support/render-app';
import { recruiter, seeker } from '../support/users';

beforeEach(async () => {
  await renderApp({ url: '/messages', user: seeker });
  await screen.findByText('No messages yet');
  await sendMessagesAs(recruiter, 'Hello', 'Are you free?');
});

test('a new conversation appears with its last message and unread count', async () => {
  const name = /^Le Comptoir Vert, 2 unread, .*Are you free\?$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the tab counts messages until they are read', async () => {
  await screen.findByRole('tab', { name: 'Messages, 2 unread' });
  await pressControl(/^Le Comptoir Vert/);
  await screen.findByText('Hello');
  await pressControl('Back');
  expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
});

test("an offer is summarised in the reader's language", async () => {
  const offer = createOffer();
  serveOffers([offer]);
  const { last_message } = await chat.createClient(seeker).getConversation(CONVERSATION_ID);
  chat.conversationOverrides = {
    last_message: { ...last_message!, kind: 'offer', offer_id: offer.id, text: 'Serveur · Lyon' },
  };
  await sendMessagesAs(recruiter, 'Serveur · Lyon');
  const expectedLine = 'Shift offer: Waiter, Fri 8 Mar · 18:00 – 01:00 next day';
  expect(await screen.findByText(expectedLine)).toBeOnTheScreen();
});

test('a failed message is flagged in the list', async () => {
  await pressControl(/^Le Comptoir Vert/);
  await screen.findByText('Hello');
  api.connection = 'unreachable';
  await pressControl('Where and when?');
  await pressControl('Back');
  expect(screen.getByText('Not sent: Where and when?')).toBeOnTheScreen();
});

test('the list and a thread open from the cache while offline', async () => {
  await pressControl(/^Le Comptoir Vert/);
  await screen.findByText('Hello');
  await advanceTime(2 * SECOND_MS);
  await terminateApp();
  api.connection = 'unreachable';

  await renderApp({ url: '/messages' });
  await pressControl(/^Le Comptoir Vert/);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
