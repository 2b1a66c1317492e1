import { randomUUID } from 'node:crypto';

import { CHAT_LIMITS, chatEndpoints, getSupportConversationId } from '@onhand/core/contract/chat';
import { DAY_MS, SECOND_MS } from '@onhand/core/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { ApiError, NetworkError } from '@/lib/api/errors';

import {
  CONVERSATION_ID,
  listStoredTexts,
  sendMessagesAs,
  setChatHandlers,
  THREAD_PATH,
} from '../support/chat';
import { api } from '../support/in-memory-api';
import { chat } from '../support/in-memory-chat';
import { getLatestSocket } from '../support/in-memory-socket';
import { createOffer, serveOffers } from '../support/offers';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  setAppState,
  terminateApp,
} from '../support/render-app';
import { recruiter, seeker } from '../support/users';

async function openThread() {
  await renderApp({ url: THREAD_PATH, user: seeker });
  await screen.findByLabelText('Message history');
}

async function submitMessage(text: string) {
  await fillField('Your message', text);
  await pressControl('Send');
}

function getUnreadCount() {
  return chat.createClient(seeker).getUnreadCount();
}

beforeEach(() => sendMessagesAs(recruiter, 'Are you free?'));

describe('reading', () => {
  test('names the business that is writing', async () => {
    await openThread();
    expect(screen.getByRole('heading', { name: 'Le Comptoir Vert' })).toBeOnTheScreen();
    expect(screen.getByText('Restaurant · Camille')).toBeOnTheScreen();
  });

  test('separates days', async () => {
    await openThread();
    jest.setSystemTime(new Date().setHours(12) + DAY_MS);
    await sendMessagesAs(recruiter, 'Still looking');
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test("announces a new offer in the reader's language", async () => {
    const offer = createOffer();
    serveOffers([offer]);
    await openThread();
    const card = { client_id: randomUUID(), offer_id: offer.id, text: 'Serveur · Lyon' };
    await act(() => chat.createClient(recruiter).send(CONVERSATION_ID, card));
    await advanceTime();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Shift offer');
  });

  test('announces a message that repeats the last unread one', async () => {
    api.setHandler(chatEndpoints.markRead, () => new Promise(() => undefined));
    await openThread();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await sendMessagesAs(recruiter, 'Are you free?');
    expect(announce.mock.calls).toEqual([['Are you free?']]);
  });

  test('marks visible messages as read', async () => {
    await openThread();
    await advanceTime();
    expect(await getUnreadCount()).toBe(0);
  });

  test.each([
    { situation: 'in the background', hideThread: () => setAppState('background') },
    { situation: 'under another screen', hideThread: () => act(() => router.push('/blocked')) },
    {
      situation: 'scrolled up',
      hideThread: () =>
        fireEvent.scroll(screen.getByLabelText('Message history'), {
          nativeEvent: {
            contentOffset: { x: 0, y: 0 },
            contentSize: { width: 400, height: 3000 },
            layoutMeasurement: { width: 400, height: 900 },
          },
        }),
    },
  ])('leaves a new message unread while $situation', async ({ hideThread }) => {
    await openThread();
    await hideThread();
    await sendMessagesAs(recruiter, 'Hello again');
    await advanceTime(SECOND_MS);
    expect(await getUnreadCount()).toBe(1);
  });

  test('catches up after the socket reconnects', async () => {
    await openThread();
    getLatestSocket().close();
    await sendMessagesAs(recruiter, 'Sent while disconnected');
    await advanceTime(SECOND_MS);
    expect(await screen.findByText('Sent while disconnected')).toBeOnTheScreen();
  });

  test('fetches a message whose event was lost', async () => {
    await openThread();
    getLatestSocket().isDroppingFrames = true;
    await sendMessagesAs(recruiter, 'Lost event');
    getLatestSocket().isDroppingFrames = false;
    await sendMessagesAs(recruiter, 'Next event');
    expect(await screen.findByText('Lost event')).toBeOnTheScreen();
  });

  test("a deleted account's thread is nameless and has no composer", async () => {
    chat.conversationOverrides = { counterpart: null, is_closed: true };
    await openThread();
    expect(screen.getByRole('heading', { name: 'Deleted account' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).toBeNull();
  });

  test("another user's thread is not available", async () => {
    await renderApp({ url: `/thread/${getSupportConversationId(recruiter.id)}`, user: seeker });
    expect(await screen.findByText('This conversation is not available')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  beforeEach(openThread);

  test('shows a message before the server answers', async () => {
    api.connection = 'unresponsive';
    await submitMessage('From six');
    expect(screen.getByText('From six')).toBeOnTheScreen();
    expect(screen.getByText(/Sending…$/)).toBeOnTheScreen();
  });

  test('changes Sent to Read', async () => {
    await submitMessage('From six');
    await screen.findByText(/· Sent$/);
    await act(() => chat.createClient(recruiter).markRead(CONVERSATION_ID, 2));
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  test('a quick reply takes one tap', async () => {
    await pressControl('Where and when?');
    expect(await listStoredTexts()).toEqual(['Are you free?', 'Where and when?']);
  });

  test('a retry after a lost response does not duplicate the message', async () => {
    getLatestSocket().isDroppingFrames = true;
    api.setHandler(chatEndpoints.sendMessage, async ({ params, body }) => {
      await chat.createClient(seeker).send(params.id, body);
      throw new NetworkError();
    });
    await submitMessage('From six');
    setChatHandlers();
    await pressControl('Retry');
    await screen.findByText(/· Sent$/);
    expect(screen.getAllByText('From six')).toHaveLength(1);
    expect(await listStoredTexts()).toEqual(['Are you free?', 'From six']);
  });

  test('a message interrupted by termination can be retried after a relaunch', async () => {
    api.connection = 'unresponsive';
    await submitMessage('From six');
    await terminateApp();
    api.connection = 'online';
    await renderApp({ url: THREAD_PATH });
    await pressControl('Retry');
    expect(await listStoredTexts()).toEqual(['Are you free?', 'From six']);
  });

  test('a failed message can be removed', async () => {
    api.connection = 'unreachable';
    await submitMessage('From six');
    await pressControl('Remove');
    await pressControl('Remove message');
    expect(screen.queryByText('From six')).toBeNull();
  });

  test('a draft survives a relaunch', async () => {
    await fillField('Your message', 'From si');
    await terminateApp();
    await renderApp({ url: THREAD_PATH });
    expect(await screen.findByDisplayValue('From si')).toBeOnTheScreen();
  });

  test('a draft is hidden from the counterpart on the same device', async () => {
    await fillField('Your message', 'From si');
    await terminateApp();
    await renderApp({ url: THREAD_PATH, user: recruiter });
    await screen.findByText('Are you free?');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });

  test('a message over the length limit stays in the composer', async () => {
    await submitMessage('a'.repeat(CHAT_LIMITS.messageLength + 1));
    expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
    expect(api.getRequests(chatEndpoints.sendMessage)).toEqual([]);
  });

  test('the send rate limit says when to retry', async () => {
    api.setHandler(chatEndpoints.sendMessage, () => {
      throw new ApiError('rate_limited', { retryAfterSeconds: 40 });
    });
    await submitMessage('From six');
    expect(await screen.findByText(/Try again in 1 min/)).toBeOnTheScreen();
  });
});

test('Support Chat opens from Settings with starters', async () => {
  await renderApp({ url: '/settings', user: seeker });
  await pressControl(/Support Chat/);
  await pressControl('Can you help me write my CV?');
  expect(await listStoredTexts(getSupportConversationId(seeker.id))).toEqual([
    'Can you help me write my CV?',
  ]);
});

test("a recruiter's Support Chat suggests hiring questions", async () => {
  await renderApp({ url: '/settings', user: recruiter });
  await pressControl(/Support Chat/);
  expect(await screen.findByText('How do I find someone for tonight?')).toBeOnTheScreen();
});
