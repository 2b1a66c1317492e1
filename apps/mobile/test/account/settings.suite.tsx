import { accountEndpoints } from '@onhand/core/contract/account';
import { SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';

import { RESOURCE_LOADERS } from '@/lib/i18n/resources';

import { setDeviceLanguages } from '../support/device';
import { api, delayResponse } from '../support/in-memory-api';
import { advanceTime, pressControl, renderApp, terminateApp } from '../support/render-app';
import { seeker } from '../support/users';

function getSavedSettings() {
  return api.getRequests(accountEndpoints.updateSettings).map((request) => request.body);
}

describe('language', () => {
  afterEach(() => void delete RESOURCE_LOADERS.fr);

  test.each([
    { deviceLanguages: ['de', 'en', 'fr'], expectedName: 'English' },
    { deviceLanguages: ['de'], expectedName: 'Français' },
  ])(
    'defaults to $expectedName for $deviceLanguages',
    async ({ deviceLanguages, expectedName }) => {
      setDeviceLanguages(...deviceLanguages);
      await renderApp({ url: '/settings' });
      expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
    },
  );

  test('a choice survives a relaunch', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('Français', 'radio');
    await terminateApp();
    await renderApp();
    expect(screen.getByText('Je recrute')).toBeOnTheScreen();
  });

  test('the last choice wins over an earlier one that is still downloading', async () => {
    RESOURCE_LOADERS.fr = () => delayResponse({}, SECOND_MS);
    await renderApp({ url: '/settings' });
    await pressControl('Français', 'radio');
    await pressControl('English', 'radio');
    await advanceTime(SECOND_MS);
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test('a choice is saved to the account', async () => {
    await renderApp({ url: '/settings', user: seeker });
    await pressControl('Français', 'radio');
    expect(getSavedSettings()).toEqual([{ locale: 'fr' }]);
  });

  test('a choice made offline is saved after reconnection', async () => {
    await renderApp({ url: '/settings', user: seeker });
    api.connection = 'unreachable';
    await pressControl('Français', 'radio');
    api.connection = 'online';
    await advanceTime(5 * SECOND_MS);
    expect(getSavedSettings()).toEqual([{ locale: 'fr' }]);
  });
});

describe('sign-out', () => {
  test('opens Welcome', async () => {
    const app = await renderApp({ url: '/settings', user: seeker });
    await pressControl('Sign out');
    expect(app.getPathname()).toBe('/');
  });

  test('reports an unreachable server and keeps the session', async () => {
    await renderApp({ url: '/settings', user: seeker });
    api.connection = 'unreachable';
    await pressControl('Sign out');
    expect(await screen.findByText(/We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText(seeker.email)).toBeOnTheScreen();
  });
});
