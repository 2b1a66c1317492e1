import { queryOptions, useQuery } from '@tanstack/react-query';

import { cacheResponse } from '@/lib/query/cache-response';
import { getUser } from '@/lib/session/session-store';
import { createStoredValue } from '@/lib/storage';

import { loadDevicePush } from './device-push';
import type { PushPermission } from './device-push-types';

const hasRequestedPermission = createStoredValue<boolean>('push-permission-requested');

const permissionQuery = queryOptions({
  queryKey: ['push-permission'],
  queryFn: async (): Promise<PushPermission> =>
    (await loadDevicePush())?.getPermission() ?? 'unsupported',
  // Read again on each return to the foreground, which may be from the system settings.
  staleTime: 0,
});

/** Undefined until the system has answered. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery(permissionQuery).data;
}

/** Shows the system dialog, unless the system already has a final answer. */
export async function requestPushPermission(): Promise<void> {
  const devicePush = await loadDevicePush();
  if (!devicePush) return;
  await hasRequestedPermission.write(true);
  await cacheResponse(devicePush.requestPermission(), () => permissionQuery.queryKey);
}

/** For a request that the user did not start. */
export async function requestPushPermissionOnce(): Promise<void> {
  if (!getUser()?.notifications_enabled || (await hasRequestedPermission.read())) return;
  await requestPushPermission();
}
