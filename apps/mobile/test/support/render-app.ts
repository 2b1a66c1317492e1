import path from 'node:path';

import type { User } from '@onhand/core/contract/account';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { endSelection } from '@/features/offers/selection-store';
import { queryClient } from '@/lib/query/query-client';
import { startSession, useSessionStore } from '@/lib/session/session-store';

import { api } from './in-memory-api';

const APP_DIRECTORY = path.join(__dirname, '../../src/app');

interface RenderOptions {
  url?: string;
  /** Launches with this user already signed in. */
  user?: User;
  /** Routes added to the app's own, keyed by file name without its extension. */
  extraRoutes?: Record<string, () => ReactElement | null>;
}

/** The value of a ref to a `View` or a `Text`. Without it, the test renderer sets null. */
function createNodeMock() {
  return { focus: noop, measure: noop, measureInWindow: noop, measureLayout: noop };
}

function resetSessionState() {
  useSessionStore.setState({ user: null, endReason: null });
}

/** Advances the fake timers, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real router and screens. The result has `getPathname` and `getSearchParams`. */
export async function renderApp({ url = '/', user, extraRoutes = {} }: RenderOptions = {}) {
  if (user) {
    await startSession(api.createSession(user));
    resetSessionState();
  }
  const app = renderRouter(
    { appDir: APP_DIRECTORY, overrides: extraRoutes },
    { initialUrl: url, createNodeMock },
  );
  await advanceTime();
  return app;
}

/** Discards everything in memory, as the operating system does, and keeps the device's storage. */
export async function terminateApp() {
  await cleanupAsync();
  queryClient.clear();
  endSelection();
  resetSessionState();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  // `clearAllTimers` also rewinds the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Moves the app to the background or the foreground. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index]!.value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) listener(appState);
    });
  });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
