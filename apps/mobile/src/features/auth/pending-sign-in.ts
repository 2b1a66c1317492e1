import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/constants';
import { MINUTE_MS } from '@onhand/core/durations';

import { callApi } from '@/lib/api/call-api';
import type { SignInIntent } from '@/lib/navigation/sign-in-intent';
import { createStoredValue } from '@/lib/storage';

interface PendingSignIn {
  email: string;
  intent: SignInIntent;
  expiresAt: number;
}

// Stored because a phone may terminate the app while the user reads their mail.
const storedSignIn = createStoredValue<PendingSignIn>('pending-sign-in');

export async function requestCode(email: string, intent: SignInIntent): Promise<void> {
  await callApi('POST /auth/request-code', { body: { email } });
  const expiresAt = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await storedSignIn.write({ email, intent, expiresAt });
}

/** Returns the sign-in whose code can still be entered, if there is one. */
export async function readPendingSignIn(): Promise<PendingSignIn | null> {
  const pendingSignIn = await storedSignIn.read();
  if (!pendingSignIn || pendingSignIn.expiresAt > Date.now()) return pendingSignIn;
  await clearPendingSignIn();
  return null;
}

export function clearPendingSignIn(): Promise<void> {
  return storedSignIn.remove();
}
