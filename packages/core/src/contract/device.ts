import * as z from 'zod';
import type { Endpoint } from './endpoint';

/** The Android notification channel that the app creates and every push names. */
export const PUSH_CHANNEL_ID = 'default';

export interface PushData {
  /** The app path that a tap opens, such as `/thread/<id>`. */
  path: string;
  conversationId?: string;
}

export const deviceEndpoints = {
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: 'Send pushes to this Expo push token until the current session ends',
    access: 'user',
    body: z.object({ push_token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/) }),
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/me/device',
    summary: "Forget the current session's push token",
    access: 'user',
  },
} as const satisfies Record<string, Endpoint>;
