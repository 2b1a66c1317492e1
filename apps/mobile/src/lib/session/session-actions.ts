import type { accountEndpoints, User } from '@onhand/core/contract/account';
import type { EndpointInput } from '@onhand/core/contract/endpoint';
import type { securityEndpoints } from '@onhand/core/contract/security';

import { callApi } from '../api/call-api';
import { hasErrorCode } from '../api/errors';
import { eraseSession, getSessionGeneration, getUser, saveUser } from './session-store';

/** Stores only the fields that a write changed, because the others may predate another write. */
async function saveChangedFields(write: Promise<Partial<User>>): Promise<void> {
  const sessionGeneration = getSessionGeneration();
  const changedFields = await write;
  const user = getUser();
  if (!user || sessionGeneration !== getSessionGeneration()) return;
  await saveUser({ ...user, ...changedFields });
}

export async function refreshUser(): Promise<void> {
  const sessionGeneration = getSessionGeneration();
  const initialUser = getUser();
  const fetchedUser = await callApi('GET /me');
  if (sessionGeneration !== getSessionGeneration()) return;

  // `fetchedUser` may predate the writes that finished during the request.
  const changedEntries = Object.entries(getUser() ?? {}).filter(
    ([field, value]) => value !== initialUser?.[field as keyof User],
  );
  await saveUser({ ...fetchedUser, ...Object.fromEntries(changedEntries) });
}

export function updateSettings(
  body: EndpointInput<typeof accountEndpoints.updateSettings, 'body'>,
): Promise<void> {
  return saveChangedFields(callApi('PUT /me/settings', { body }).then(() => body));
}

export function changeEmail(
  body: EndpointInput<typeof securityEndpoints.changeEmail, 'body'>,
): Promise<void> {
  return saveChangedFields(callApi('PUT /me/email', { body }).then(({ email }) => ({ email })));
}

/** Rejects when the server is unreachable, since only it can end the cookie and the pushes. */
export async function signOut(): Promise<void> {
  const user = getUser();
  if (!user) return;
  try {
    await callApi('POST /auth/sign-out');
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  await eraseSession(user.id);
}
