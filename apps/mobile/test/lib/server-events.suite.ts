import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@onhand/core/contract/events';
import { MINUTE_MS } from '@onhand/core/durations';
import { act, screen } from '@testing-library/react-native';

import { serverEvents } from '@/lib/events/server-events';

import { api } from '../support/in-memory-api';
import { getLatestSocket, InMemorySocket } from '../support/in-memory-socket';
import { advanceTime, pressControl, renderApp, setAppState } from '../support/render-app';
import { recruiter } from '../support/users';

function listSocketStates() {
  return InMemorySocket.instances.map(({ isClosed }) => (isClosed ? 'closed' : 'open'));
}

beforeEach(() => renderApp({ url: '/settings', user: recruiter }));

test('answers a heartbeat', () => {
  getLatestSocket().emitFrame({ type: 'ping' });
  expect(getLatestSocket().clientFrames.at(-1)).toEqual({ type: 'pong' });
});

test('ignores an event of an unknown type', () => {
  const listener = jest.fn();
  const unsubscribe = serverEvents.subscribe(listener);
  getLatestSocket().emitFrame({ type: 'added.later' });
  unsubscribe();
  expect(listener).not.toHaveBeenCalled();
});

test('replaces a socket that misses its heartbeat', async () => {
  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(listSocketStates()).toEqual(['closed', 'open']);
});

test('backs off while the server is unreachable', async () => {
  api.connection = 'unreachable';
  getLatestSocket().close();
  await advanceTime(MINUTE_MS);
  const attemptCount = InMemorySocket.instances.length - 1;
  expect(attemptCount).toBeGreaterThanOrEqual(5);
  expect(attemptCount).toBeLessThanOrEqual(7);
});

test('disconnects in the background and reconnects in the foreground', async () => {
  await setAppState('background');
  expect(listSocketStates()).toEqual(['closed']);
  await setAppState('active');
  expect(listSocketStates()).toEqual(['closed', 'open']);
});

test('stays disconnected after sign-out', async () => {
  await pressControl('Sign out');
  await advanceTime(MINUTE_MS);
  expect(listSocketStates()).toEqual(['closed']);
});

test('a session ended elsewhere signs the screen out', async () => {
  await act(async () => getLatestSocket().close(CLOSE_CODES.sessionEnded));
  expect(await screen.findByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
});
