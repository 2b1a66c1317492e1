import { accountEndpoints } from '@onhand/core/contract/account';
import { deviceEndpoints, PUSH_CHANNEL_ID } from '@onhand/core/contract/device';
import { securityEndpoints } from '@onhand/core/contract/security';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { sendMessagesAs, THREAD_PATH } from '../support/chat';
import { PUSH_TOKEN, pushService, tapNotification } from '../support/expo-notifications';
import { api } from '../support/in-memory-api';
import {
  advanceTime,
  pressControl,
  renderApp,
  setAppState,
  terminateApp,
} from '../support/render-app';
import { recruiter, seeker } from '../support/users';

async function sendReply() {
  await sendMessagesAs(recruiter, 'Are you free?');
  await pressControl('Where and when?');
}

function expectTokenRegistered() {
  return waitFor(() => {
    const bodies = api.getRequests(deviceEndpoints.registerDevice).map(({ body }) => body);
    expect(bodies).toEqual([{ push_token: PUSH_TOKEN }]);
  });
}

beforeEach(async () => {
  api.setHandler(deviceEndpoints.registerDevice, () => undefined);
  api.setHandler(deviceEndpoints.unregisterDevice, () => undefined);
  await sendMessagesAs(recruiter, 'Hello');
});

describe('permission', () => {
  test('is requested once, after the first message is sent', async () => {
    await renderApp({ url: THREAD_PATH, user: seeker });
    expect(pushService.permissionRequests).toHaveLength(0);
    await sendReply();
    await sendReply();
    expect(pushService.permissionRequests).toHaveLength(1);
  });

  test('is requested after the channel is created, on Android only', async () => {
    await renderApp({ url: '/messages', user: seeker });
    await pressControl('Allow notifications');
    const channelIds = Platform.OS === 'android' ? [PUSH_CHANNEL_ID] : [];
    expect(pushService.permissionRequests).toEqual([{ channelIds }]);
  });

  test('registers the token once granted', async () => {
    await renderApp({ url: '/messages', user: seeker });
    await pressControl('Allow notifications');
    await expectTokenRegistered();
  });

  test('registers the token once granted in the system settings', async () => {
    pushService.permission = 'denied';
    await renderApp({ url: '/settings', user: seeker });
    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await setAppState('background');
    pushService.permission = 'granted';
    await setAppState('active');
    await expectTokenRegistered();
  });

  test('when denied, messages still arrive in the app', async () => {
    pushService.dialogAnswer = 'denied';
    await renderApp({ url: THREAD_PATH, user: seeker });
    await sendReply();
    await sendMessagesAs(recruiter, 'Tonight at six');
    expect(await screen.findByText('Tonight at six')).toBeOnTheScreen();
    expect(api.getRequests(deviceEndpoints.registerDevice)).toEqual([]);
  });
});

describe('a tap', () => {
  test.each([
    { path: THREAD_PATH, expectedPath: THREAD_PATH },
    { path: 'https://example.com', expectedPath: '/settings' },
    { path: '//example.com', expectedPath: '/settings' },
  ])('with the path $path shows $expectedPath', async ({ path, expectedPath }) => {
    const app = await renderApp({ url: '/settings', user: seeker });
    await act(async () => tapNotification({ path }));
    await advanceTime();
    expect(app.getPathname()).toBe(expectedPath);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('that launches the app opens the thread above the landing screen', async () => {
    tapNotification({ path: THREAD_PATH });
    const app = await renderApp({ user: seeker });
    await waitFor(() => expect(app.getPathname()).toBe(THREAD_PATH));
    await pressControl('Back');
    expect(app.getPathname()).toBe('/home');
  });
});

test.each([
  { url: THREAD_PATH, shouldShowBanner: false },
  { url: '/settings', shouldShowBanner: true },
])(
  "on $url, a thread's push has shouldShowBanner $shouldShowBanner",
  async ({ url, shouldShowBanner }) => {
    await renderApp({ url, user: seeker });
    const notification = { request: { content: { data: { path: THREAD_PATH } } } };
    expect(await pushService.handler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner,
    });
  },
);

test('the Settings toggle is saved to the account', async () => {
  await renderApp({ url: '/settings', user: seeker });
  await pressControl(/Notify me/, 'switch');
  const [request] = api.getRequests(accountEndpoints.updateSettings);
  expect(request?.body).toEqual({ notifications_enabled: false });
});

test('sign-out dismisses delivered notifications', async () => {
  pushService.presentedCount = 2;
  await renderApp({ url: '/settings', user: recruiter });
  await pressControl('Sign out');
  expect(pushService.presentedCount).toBe(0);
});

test('a revoked session dismisses delivered notifications', async () => {
  pushService.presentedCount = 2;
  await renderApp({ url: '/settings', user: recruiter });
  await terminateApp();
  api.revokeSessions();
  api.setHandler(securityEndpoints.getRevocation, () => ({ is_revoked: true }));
  await renderApp({ url: '/settings' });
  await waitFor(() => expect(pushService.presentedCount).toBe(0));
});
