import { MINUTE_MS } from '@onhand/core/durations';

import { createStoredValue } from '@/lib/storage';

const INTENT_LIFETIME_MS = 20 * MINUTE_MS;

export type ContactAction = 'message' | 'call';
export type ContactPrerequisite = 'sign-in' | 'profile';

/** A tap on Message or Call that was interrupted by the screen for `prerequisite`. */
interface ContactIntent {
  candidateId: string;
  action: ContactAction;
  prerequisite: ContactPrerequisite;
}

// Kept in storage instead of the URL, so that no link can start a call or spend a daily limit.
const storedIntent = createStoredValue<ContactIntent & { expiresAt: number }>('contact-intent');

export function saveContactIntent(intent: ContactIntent): Promise<void> {
  return storedIntent.write({ ...intent, expiresAt: Date.now() + INTENT_LIFETIME_MS });
}

/** Removes the stored intent, and returns it if it is recent and for `candidateId`. */
export async function consumeContactIntent(candidateId: string): Promise<ContactIntent | null> {
  const intent = await storedIntent.read();
  if (!intent) return null;
  await storedIntent.remove();
  return intent.candidateId === candidateId && intent.expiresAt > Date.now() ? intent : null;
}
