import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { api } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import { advanceTime, pressControl, renderApp, terminateApp } from '../support/render-app';
import { seeker } from '../support/users';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

async function openHome(initialFields = {}) {
  const server = setOwnCvHandlers(initialFields);
  const app = await renderApp({ url: '/home', user: seeker });
  await screen.findByRole('switch');
  return { server, app };
}

test.each([
  'Hello, Théo',
  'Recruiters see you in 1 stack',
  '40 XP',
  '5 days in a row · 2 more for +20 XP',
  '#4 Waiter · Lyon',
  '30 XP behind #3',
  'Takes you to #3 Waiter · Lyon',
])('shows "%s"', async (expectedText) => {
  await openHome();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a step that gains no position promises none', async () => {
  await openHome();
  expect(await screen.findByText('Pick from suggestions')).toBeOnTheScreen();
});

test('a missing section opens in the editor', async () => {
  const { app } = await openHome();
  await pressControl(/Write your motivation/);
  expect(app.getPathname()).toBe('/edit/motivation');
});

test('names what a hidden CV is missing', async () => {
  await openHome({ first_name: '', city_ids: [] });
  expect(screen.getByText('Hidden until you add: first name, city')).toBeOnTheScreen();
});

test('switching off marks the ranks as hypothetical', async () => {
  await openHome();
  await pressControl(/I'm available/, 'switch');
  expect(await screen.findByText('Would be #4 Waiter · Lyon')).toBeOnTheScreen();
});

test('the switch gives haptic feedback', async () => {
  jest.mocked(impactAsync).mockClear();
  await openHome();
  await pressControl(/I'm available/, 'switch');
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('switching off while offline says that the CV is still visible', async () => {
  await openHome();
  api.connection = 'unreachable';
  await pressControl(/I'm available/, 'switch');
  expect(await screen.findByText('Your CV is still visible to recruiters')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('opens from the cache while offline', async () => {
  await openHome();
  await advanceTime(2 * SECOND_MS);
  await terminateApp();
  api.connection = 'unreachable';
  await renderApp({ url: '/home' });
  expect(await screen.findByText('#4 Waiter · Lyon')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('reports foreground use at launch', async () => {
  await openHome();
  expect(api.getRequests(ownCvEndpoints.recordAppUse)).toHaveLength(1);
});
