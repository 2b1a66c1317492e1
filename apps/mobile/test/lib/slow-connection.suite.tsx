import { chatEndpoints } from '@onhand/core/contract/chat';
import { deviceEndpoints } from '@onhand/core/contract/device';
import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { SECOND_MS } from '@onhand/core/durations';
import { act, screen } from '@testing-library/react-native';

import { serverEvents } from '@/lib/events/server-events';

import { sendMessagesAs } from '../support/chat';
import { pushService } from '../support/expo-notifications';
import { api, delayResponse } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import { advanceTime, pressControl, renderApp } from '../support/render-app';
import { recruiter, seeker } from '../support/users';

/** Long enough to show the Offline banner, and shorter than the timeout. */
const LATENCY_SECONDS = 5;

/** Renders after each second, so that effects see every change of the online state. */
async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) await advanceTime(SECOND_MS);
}

beforeEach(() => {
  setOwnCvHandlers();
  api.setHandler(deviceEndpoints.registerDevice, () => undefined);
  pushService.permission = 'granted';
  globalThis.fetch = async (url, init) =>
    delayResponse(await api.fetch(url, init), LATENCY_SECONDS * SECOND_MS);
});

test('a list updates while messages arrive faster than its responses', async () => {
  await sendMessagesAs(recruiter, 'Hello');
  await renderApp({ url: '/messages', user: seeker });
  for (let messageCount = 0; messageCount < 3; messageCount++) {
    await sendMessagesAs(recruiter, 'Are you free?');
    await advanceSeconds(LATENCY_SECONDS - 1);
  }
  expect(screen.getByText('Are you free?')).toBeOnTheScreen();
});

test('the messages that arrive during a fetch share one refetch', async () => {
  await renderApp({ url: '/messages', user: seeker });
  await advanceSeconds(1);
  const requestCount = api.getRequests(chatEndpoints.listConversations).length;
  await sendMessagesAs(recruiter, 'One', 'Two', 'Three');
  await advanceSeconds(LATENCY_SECONDS);
  expect(api.getRequests(chatEndpoints.listConversations)).toHaveLength(requestCount + 1);
});

test('a resync does not wait for a fetch that hangs', async () => {
  await sendMessagesAs(recruiter, 'Hello');
  api.connection = 'unresponsive';
  await renderApp({ url: '/messages', user: seeker });
  await advanceSeconds(1);
  api.connection = 'online';
  await act(async () => serverEvents.emit({ type: 'resync' }));
  await advanceSeconds(LATENCY_SECONDS + 1);
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('an unanswered switch shows its saved state, even after other slow requests', async () => {
  await renderApp({ url: '/home', user: seeker });
  await advanceSeconds(5 * LATENCY_SECONDS);
  api.connection = 'unresponsive';
  await pressControl(/I’m available/, 'switch');
  await advanceSeconds(LATENCY_SECONDS);
  expect(screen.getByRole('switch')).toBeChecked();
});

test.each([ownCvEndpoints.recordAppUse, deviceEndpoints.registerDevice])(
  '$method $path stops repeating',
  async (endpoint) => {
    await renderApp({ url: '/home', user: seeker });
    await advanceSeconds(3 * LATENCY_SECONDS);
    const requestCount = api.getRequests(endpoint).length;
    await advanceSeconds(3 * LATENCY_SECONDS);
    expect(api.getRequests(endpoint)).toHaveLength(requestCount);
  },
);
