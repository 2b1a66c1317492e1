import { accountEndpoints } from '@onhand/core/contract/account';
import { SECOND_MS } from '@onhand/core/durations';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { callApi } from '@/lib/api/call-api';
import { ApiError } from '@/lib/api/errors';
import { queryClient } from '@/lib/query/query-client';
import { refreshUser, signOut, updateSettings } from '@/lib/session/session-actions';
import {
  getUser,
  restoreSession,
  startSession,
  useSessionStore,
} from '@/lib/session/session-store';
import { createStoredValue, getAccountStorageKey } from '@/lib/storage';
import { OfflineBanner } from '@/ui/offline-banner';
import { Text } from '@/ui/text';

import { dumpStorage } from '../support/device';
import { api } from '../support/in-memory-api';
import { advanceTime, renderApp, terminateApp } from '../support/render-app';
import { secureItems } from '../support/secure-store';
import { recruiter, seeker } from '../support/users';

describe('session', () => {
  const storedDraft = createStoredValue(getAccountStorageKey(seeker.id, 'draft'));

  test('the token is kept only in secure storage', async () => {
    const session = api.createSession(seeker);
    await startSession(session);
    expect([...secureItems.values()]).toEqual([session.token]);
    expect(await dumpStorage()).not.toContain(session.token);
  });

  test('a token left by an earlier installation is deleted', async () => {
    secureItems.set('session-token', api.createSession(seeker).token);
    await restoreSession();
    expect(secureItems.size).toBe(0);
  });

  test('the user is known without a response from the server', async () => {
    api.connection = 'unresponsive';
    await renderApp({ url: '/settings', user: seeker });
    expect(screen.getByText(seeker.email)).toBeOnTheScreen();
  });

  test("a 401 expires the session and keeps the account's data", async () => {
    await startSession(api.createSession(seeker));
    await storedDraft.write('unsent');
    api.revokeSessions();
    await expect(refreshUser()).rejects.toThrow(ApiError);
    expect(useSessionStore.getState()).toMatchObject({ user: null, endReason: 'expired' });
    expect(await storedDraft.read()).toBe('unsent');
  });

  test('a late 401 does not end a newer session', async () => {
    await startSession(api.createSession(seeker));
    api.setHandler(accountEndpoints.getUser, async () => {
      await startSession(api.createSession(recruiter));
      throw new ApiError('unauthenticated');
    });
    await expect(refreshUser()).rejects.toThrow(ApiError);
    expect(getUser()).toEqual(recruiter);
  });

  test('a slow refresh is merged with a later change of settings', async () => {
    await startSession(api.createSession(seeker));
    api.setHandler(accountEndpoints.getUser, async () => {
      await updateSettings({ notifications_enabled: false });
      return { ...seeker, email: 'new@example.com' };
    });
    await refreshUser();
    expect(getUser()).toMatchObject({ email: 'new@example.com', notifications_enabled: false });
  });

  test('a slow change of one setting does not undo a later change of another', async () => {
    await startSession(api.createSession(seeker));
    api.setHandler(accountEndpoints.updateSettings, async ({ body }) => {
      if (body.locale) await updateSettings({ notifications_enabled: false });
      return { ...seeker, ...body };
    });
    await updateSettings({ locale: 'fr' });
    expect(getUser()).toMatchObject({ locale: 'fr', notifications_enabled: false });
  });

  test("sign-out erases the token and the account's data", async () => {
    await startSession(api.createSession(seeker));
    await storedDraft.write('unsent');
    await signOut();
    expect(secureItems.size).toBe(0);
    expect(await dumpStorage()).not.toContain(seeker.id);
  });
});

describe('query cache', () => {
  const SEEKER_NOTE = `Note of ${seeker.email}`;

  async function renderNote({ user, persist = true }: { user?: typeof seeker; persist?: boolean }) {
    function NoteRoute() {
      const { data } = useQuery({
        queryKey: ['note'],
        queryFn: () => callApi('GET /me/export'),
        meta: { persist },
      });
      return (
        <>
          <OfflineBanner />
          <Text>{String(data?.note)}</Text>
        </>
      );
    }
    await renderApp({ url: '/note', user, extraRoutes: { note: NoteRoute } });
    await waitForPersistence();
  }

  function waitForPersistence() {
    return advanceTime(2 * SECOND_MS);
  }

  beforeEach(() => {
    api.setHandler(accountEndpoints.exportAccount, ({ user }) => ({
      note: `Note of ${user?.email}`,
    }));
  });

  test('survives a failed refetch and an offline relaunch', async () => {
    await renderNote({ user: seeker });
    api.connection = 'unreachable';
    await act(() => queryClient.refetchQueries());
    await waitForPersistence();
    await terminateApp();
    await renderNote({});
    expect(screen.getByText(SEEKER_NOTE)).toBeOnTheScreen();
  });

  test('stores only queries that opt in', async () => {
    await renderNote({ user: seeker, persist: false });
    expect(screen.getByText(SEEKER_NOTE)).toBeOnTheScreen();
    expect(await dumpStorage()).not.toContain(SEEKER_NOTE);
  });

  test('is not restored for another account', async () => {
    await renderNote({ user: seeker });
    await terminateApp();
    api.connection = 'unreachable';
    await renderNote({ user: recruiter });
    expect(screen.queryByText(SEEKER_NOTE)).toBeNull();
  });

  test('is erased by sign-out, even with a write pending', async () => {
    await renderNote({ user: seeker });
    await act(() => queryClient.refetchQueries());
    await act(signOut);
    await waitForPersistence();
    expect(screen.queryByText(SEEKER_NOTE)).toBeNull();
    expect(await dumpStorage()).not.toContain(seeker.email);
  });

  test('a slow server shows the offline banner before the timeout', async () => {
    api.connection = 'unresponsive';
    await renderNote({ user: seeker });
    await advanceTime(3 * SECOND_MS);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a failed query recovers when the server returns', async () => {
    api.connection = 'unreachable';
    await renderNote({ user: seeker });
    api.connection = 'online';
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText(SEEKER_NOTE)).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});
