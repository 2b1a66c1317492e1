import type { User } from '@onhand/core/contract/account';
import { authEndpoints } from '@onhand/core/contract/auth';

import { ApiError } from '@/lib/api/errors';

import { api } from './in-memory-api';
import { fillField, pressControl } from './render-app';

export const VALID_CODE = '482913';

/** Registers sign-in handlers that accept `VALID_CODE` for `user`. */
export function setSignInHandlers(user: User, { isNewAccount = false } = {}) {
  api.setHandler(authEndpoints.requestCode, () => undefined);
  api.setHandler(authEndpoints.verifyCode, ({ body }) => {
    if (body.email !== user.email || body.code !== VALID_CODE) throw new ApiError('invalid_code');
    if (!isNewAccount) return api.createSession(user);
    if (!body.role) throw new ApiError('role_required');
    return api.createSession({ ...user, role: body.role });
  });
}

export async function submitEmail(email: string) {
  await fillField('Email address', email);
  await pressControl('Send code');
}

/** Goes through the email and code steps of the open Sign-in screen. */
export async function completeSignIn(user: User, options?: { isNewAccount: boolean }) {
  setSignInHandlers(user, options);
  await submitEmail(user.email);
  await fillField('Six-digit code', VALID_CODE);
}
