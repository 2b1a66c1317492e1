import { saveSectionEndpoints } from '@onhand/core/contract/cv-sections';
import { MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';

import { dumpStorage } from '../support/device';
import { api } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  terminateApp,
} from '../support/render-app';
import { seeker } from '../support/users';

const LOCAL_TEXT = 'Written on this phone';
const REMOTE_TEXT = 'Written on a laptop';

let server: ReturnType<typeof setOwnCvHandlers>;

beforeEach(async () => {
  server = setOwnCvHandlers();
  await renderApp({ url: '/my-cv', user: seeker });
  await pressControl(/^Motivation/);
  await fillField('Your motivation', LOCAL_TEXT);
});

test('a save that earns XP reports the gain and the rank', async () => {
  await fillField('Your motivation', 'a'.repeat(100));
  await pressControl('Save');
  expect(await screen.findByText('+20 XP, now #4')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a refusal keeps the draft and shows the reason', async () => {
  api.setHandler(saveSectionEndpoints.motivation, () => {
    const fields = { motivation: { code: 'too_long' as const, limit: 10 } };
    throw new ApiError('validation_failed', { fields });
  });
  await pressControl('Save');
  await pressControl(/Not saved/);
  expect(screen.getByText('Use at most 10 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(LOCAL_TEXT)).toBeOnTheScreen();
});

describe('an edit saved offline', () => {
  beforeEach(async () => {
    api.connection = 'unreachable';
    await pressControl('Save');
    await advanceTime(2 * SECOND_MS);
  });

  test('keeps its text and its badge after a relaunch', async () => {
    await terminateApp();
    await renderApp({ url: '/my-cv' });
    expect(await screen.findByText('unsynced')).toBeOnTheScreen();
    expect(screen.getByText(LOCAL_TEXT)).toBeOnTheScreen();
  });

  test('is sent after reconnection', async () => {
    api.connection = 'online';
    await advanceTime(5 * SECOND_MS);
    expect(server.getCv().motivation).toBe(LOCAL_TEXT);
    expect(screen.queryByText('unsynced')).toBeNull();
  });

  test('is sent after an expired session is renewed', async () => {
    api.revokeSessions();
    api.connection = 'online';
    await advanceTime(5 * SECOND_MS);
    await terminateApp();
    await renderApp({ url: '/my-cv', user: seeker });
    await advanceTime(SECOND_MS);
    expect(server.getCv().motivation).toBe(LOCAL_TEXT);
  });

  test('is not sent to another account', async () => {
    await terminateApp();
    api.connection = 'online';
    const otherSeeker = { ...seeker, id: '00000000-0000-4000-8000-000000000099' };
    await renderApp({ url: '/my-cv', user: otherSeeker });
    await advanceTime(MINUTE_MS);
    expect(api.getRequests(saveSectionEndpoints.motivation)).toEqual([]);
  });

  test('makes sign-out warn first', async () => {
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    expect(await screen.findByText(/Not synced yet: Motivation/)).toBeOnTheScreen();
  });

  test('is erased by a confirmed sign-out', async () => {
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    api.connection = 'online';
    await pressControl('Sign out anyway');
    expect(await dumpStorage()).not.toContain(LOCAL_TEXT);
  });
});

describe('a conflict', () => {
  beforeEach(async () => {
    const revisions = { ...server.getCv().revisions, motivation: 1 };
    server.updateCv({ motivation: REMOTE_TEXT, revisions });
    await pressControl('Save');
    await pressControl(/Choose a version/);
  });

  test('shows both versions', () => {
    expect(screen.getByText(LOCAL_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(REMOTE_TEXT)).toBeOnTheScreen();
  });

  test('can be resolved with the local version', async () => {
    await pressControl('Keep this device’s version');
    expect(server.getCv().motivation).toBe(LOCAL_TEXT);
  });

  test('can be resolved with the remote version', async () => {
    await pressControl('Keep the other version');
    expect(await screen.findByRole('button', { name: new RegExp(REMOTE_TEXT) })).toBeOnTheScreen();
    expect(server.getCv().motivation).toBe(REMOTE_TEXT);
  });
});
