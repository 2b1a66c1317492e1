import { noop } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { callApi } from '@/lib/api/call-api';
import { useIsOnline } from '@/lib/connectivity';
import { parseInternalPath } from '@/lib/navigation/internal-path';
import { useSessionStore, useUser } from '@/lib/session/session-store';

import { loadDevicePush } from './device-push';
import { usePushPermission } from './push-permission';

async function registerDevice(): Promise<void> {
  const token = await (await loadDevicePush())?.getToken();
  if (token) await callApi('PUT /me/device', { body: { push_token: token } });
}

function openNotificationPath(data: Record<string, unknown>): void {
  const path = parseInternalPath(data.path);
  if (path) router.navigate(path);
}

/** Syncs the server's token with the permission. A failure repeats on reconnection. */
function DeviceRegistration(): null {
  const permission = usePushPermission();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    if (permission === 'granted') registerDevice().catch(noop);
    if (permission === 'denied') callApi('DELETE /me/device').catch(noop);
  }, [isOnline, permission]);
  return null;
}

function NotificationListener({ pathname }: { pathname: string }): null {
  const isOtherScreen = useEffectEvent((path: unknown) => path !== pathname);
  useEffect(() => {
    const subscription = loadDevicePush().then((devicePush) =>
      devicePush?.subscribe({
        onTap: openNotificationPath,
        shouldPresent: (data) => isOtherScreen(data.path),
      }),
    );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, []);
  return null;
}

/** Registers the device of a signed-in user, and opens the screen of a tapped notification. */
export function PushSync(): ReactNode {
  const user = useUser();
  const pathname = usePathname();
  const isSignedOut = useSessionStore(
    ({ endReason }) => endReason === 'signed_out' || endReason === 'revoked',
  );

  // Delivered notifications quote the account's messages.
  useEffect(() => {
    if (isSignedOut) void loadDevicePush().then((devicePush) => devicePush?.dismissNotifications());
  }, [isSignedOut]);

  if (!user) return null;
  return (
    <>
      <DeviceRegistration key={user.id} />
      {/* "/" redirects to the landing screen, which would replace the screen of a launch tap. */}
      {pathname !== '/' && <NotificationListener pathname={pathname} />}
    </>
  );
}
