import { deviceEndpoints } from '@onhand/core/contract/device';
import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';

import { sendMessagesAs } from '../support/chat';
import { pushService } from '../support/expo-notifications';
import { api, delayResponse } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import { advanceTime, renderApp } from '../support/render-app';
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

test('a list loads while messages arrive faster than its response', async () => {
  await sendMessagesAs(recruiter, 'Hello');
  await renderApp({ url: '/messages', user: seeker });
  await advanceSeconds(LATENCY_SECONDS - 1);
  await sendMessagesAs(recruiter, 'Are you free?');
  await advanceSeconds(2);
  expect(screen.getByText('Le Comptoir Vert')).toBeOnTheScreen();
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
