import { availabilityEndpoints } from '@onhand/core/contract/availability';
import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { stackEndpoints } from '@onhand/core/contract/stack';
import { SECOND_MS } from '@onhand/core/durations';
import { LYON, WAITER } from '@onhand/core/testing/catalog-ids';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { api, delayResponse } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  setAppState,
  terminateApp,
} from '../support/render-app';
import { seeker } from '../support/users';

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

test('a listed CV brings the offer of notifications', async () => {
  await openHome();
  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('a hidden CV brings no offer of notifications', async () => {
  await openHome({ is_available: false, is_visible: false });
  await advanceTime();
  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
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
  await pressControl(/I’m available/, 'switch');
  expect(await screen.findByText('Would be #4 Waiter · Lyon')).toBeOnTheScreen();
});

test('ranks that were still loading follow the switch', async () => {
  const server = setOwnCvHandlers();
  api.setHandler(stackEndpoints.listRanks, () => {
    const { is_visible } = server.getCv();
    const items = [{ activity_id: WAITER, city_id: LYON, position: 4, xp_gap: 30, is_visible }];
    return delayResponse({ items, next_cursor: null }, SECOND_MS);
  });
  await renderApp({ url: '/home', user: seeker });
  await pressControl(/I’m available/, 'switch');
  await advanceTime(2 * SECOND_MS);
  expect(await screen.findByText('Would be #4 Waiter · Lyon')).toBeOnTheScreen();
});

test('a CV that was still loading does not move the switch back', async () => {
  const { server } = await openHome();
  api.setHandler(ownCvEndpoints.getOwnCv, () => delayResponse(server.getCv(), SECOND_MS));
  await setAppState('background');
  await setAppState('active');
  await pressControl(/I’m available/, 'switch');
  await advanceTime(1.5 * SECOND_MS);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the switch gives haptic feedback', async () => {
  await openHome();
  await pressControl(/I’m available/, 'switch');
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('switching off while offline says that the CV is still visible', async () => {
  await openHome();
  api.connection = 'unreachable';
  await pressControl(/I’m available/, 'switch');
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

test('a seeker who was switched off for idleness comes back with one tap', async () => {
  const { server } = await openHome({ is_available: false, is_off_for_idleness: true });
  await pressControl('I’m available again');
  expect(server.getCv().is_available).toBe(true);
});

describe('dated exceptions', () => {
  async function openHomeAt(today: string, current_time: string) {
    const list = { items: [], next_cursor: null, today, current_time, is_available: true };
    api.setHandler(availabilityEndpoints.listExceptions, () => list);
    api.setHandler(availabilityEndpoints.saveException, () => list);
    await openHome();
  }

  function getSavedException() {
    return api.getRequests(availabilityEndpoints.saveException)[0]?.body;
  }

  test.each([
    ['16:00', { start_time: '19:00', end_time: '23:00' }],
    ['23:30', { start_time: '23:00', end_time: '02:00' }],
  ])('at %s, "Free tonight" covers the hours of a search for tonight', async (time, hours) => {
    await openHomeAt('2027-01-08', time);
    await pressControl('Free tonight', 'checkbox');
    expect(getSavedException()).toEqual({ kind: 'free', date: '2027-01-08', ...hours });
  });

  test.each([
    ['2027-01-09', '2027-01-09'],
    ['2027-01-10', '2027-01-16'],
  ])('on %s, "Not this Saturday" blocks %s', async (today, expectedDate) => {
    await openHomeAt(today, '10:00');
    await pressControl('Not this Saturday', 'checkbox');
    expect(getSavedException()).toMatchObject({ kind: 'blocked', date: expectedDate });
  });

  test('an exception that fails to save is not shown as saved', async () => {
    await openHomeAt('2027-01-08', '16:00');
    await screen.findByText('Free tonight');
    api.connection = 'unreachable';
    await pressControl('Free tonight', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Free tonight' })).not.toBeChecked();
  });
});

describe('guided start', () => {
  async function resumeGuidedStart(initialFields: object) {
    const context = await openHome(initialFields);
    await pressControl('Pick up where I left off');
    return context;
  }

  test('an empty step says what it needs', async () => {
    await resumeGuidedStart({ activity_ids: [] });
    await pressControl('Continue');
    expect(screen.getByText('Choose at least one activity to continue.')).toBeOnTheScreen();
  });

  test('leaving keeps the finished steps', async () => {
    await resumeGuidedStart({ first_name: '', activity_ids: [] });
    await fillField('First name', 'Inès');
    await pressControl('Continue');
    await pressControl('Finish later');
    expect(screen.getByText('Hello, Inès')).toBeOnTheScreen();
  });

  test('the public notice also comes while availability is off', async () => {
    await resumeGuidedStart({ first_name: '', is_available: false });
    await fillField('First name', 'Inès');
    await pressControl('Continue');
    expect(screen.getByText(/Anyone will be able to read it/)).toBeOnTheScreen();
    await pressControl('Cancel');
  });

  test('the public notice is not repeated once accepted', async () => {
    const { server } = await resumeGuidedStart({ first_name: '' });
    await fillField('First name', 'Inès');
    await pressControl('Continue');
    await pressControl('Publish my CV');
    await terminateApp();

    server.updateCv({ first_name: '', revisions: { ...server.getCv().revisions, identity: 2 } });
    await renderApp({ url: '/edit/identity' });
    await fillField('First name', 'Léa');
    await pressControl('Save');
    expect(server.getCv().first_name).toBe('Léa');
  });
});

test("a guided step's error clears once the seeker types", async () => {
  setOwnCvHandlers({ first_name: '' });
  await renderApp({ url: '/start', user: seeker });
  await pressControl('Continue');
  await screen.findByText(/to continue/);
  await fillField('First name', 'Léa');
  expect(screen.queryByText(/to continue/)).toBeNull();
});
