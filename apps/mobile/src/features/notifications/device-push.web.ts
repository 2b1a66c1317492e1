import type { DevicePush } from './device-push-types';

/** Browsers receive no pushes. The server emails unread messages instead. */
export function loadDevicePush(): Promise<DevicePush | null> {
  return Promise.resolve(null);
}
