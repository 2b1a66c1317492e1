import type { User } from '@onhand/core/contract/account';
import { create } from 'zustand';

import { subscribeToOtherTabs } from '@/lib/other-tabs';

import { deleteCachedFiles } from '../files/save-file';
import { clearAccountStorage, createStoredValue } from '../storage';
import { credentials } from './credentials';
import { fetchIsSessionRevoked } from './revocation';

/** `expired` keeps the account's stored data for its next sign-in; the others erase it. */
type SessionEndReason = 'expired' | 'revoked' | 'signed_out';

interface SessionState {
  user: User | null;
  /** Why the previous session ended, until the next one starts. */
  endReason: SessionEndReason | null;
  /** Increases whenever a session starts or ends. */
  generation: number;
}

const USER_STORAGE_KEY = 'session-user';
const storedUser = createStoredValue<User>(USER_STORAGE_KEY);

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  endReason: null,
  generation: 0,
}));

export function useUser(): User | null {
  return useSessionStore((state) => state.user);
}

export function getUser(): User | null {
  return useSessionStore.getState().user;
}

export function getSessionGeneration(): number {
  return useSessionStore.getState().generation;
}

function setUser(user: User | null, endReason: SessionEndReason | null = null): void {
  useSessionStore.setState((state) => ({
    user,
    endReason,
    generation: user?.id === state.user?.id ? state.generation : state.generation + 1,
  }));
}

/** Loads the session without any request, and resolves to whether a token may exist. */
export async function restoreSession(): Promise<boolean> {
  const user = await storedUser.read();
  const mayHaveToken = await credentials.restore(user !== null);
  setUser(mayHaveToken ? user : null);
  return mayHaveToken;
}

// Browser tabs share one cookie, so each must follow a sign-in or sign-out made in another.
subscribeToOtherTabs(USER_STORAGE_KEY, () => void restoreSession());

export async function saveUser(user: User): Promise<void> {
  setUser(user);
  await storedUser.write(user);
}

export async function startSession(session: { token: string; user: User }): Promise<void> {
  await credentials.save(session.token);
  await saveUser(session.user);
}

async function endSession(endReason: SessionEndReason): Promise<void> {
  setUser(null, endReason);
  await Promise.all([credentials.clear(), storedUser.remove()]);
}

/** Ends a session that the server refuses. Stored data is erased only if it was revoked. */
export async function expireSession(): Promise<void> {
  const user = getUser();
  if (!user) return;
  // The request starts first, because it needs the token that `endSession` clears.
  const [isRevoked] = await Promise.all([fetchIsSessionRevoked(), endSession('expired')]);
  // The user may have signed in or out during the request.
  const isStillExpired = useSessionStore.getState().endReason === 'expired';
  if (isRevoked && isStillExpired) await eraseSession(user.id, 'revoked');
}

/** Ends the session on this device, and erases everything stored for `userId`. */
export async function eraseSession(
  userId: string,
  endReason: Exclude<SessionEndReason, 'expired'> = 'signed_out',
): Promise<void> {
  await endSession(endReason);
  await clearAccountStorage(userId);
  deleteCachedFiles();
}
