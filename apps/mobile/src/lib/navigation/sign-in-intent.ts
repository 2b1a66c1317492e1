import { ROLES } from '@onhand/core/contract/constants';
import type { Role } from '@onhand/core/contract/endpoint';
import type { Href } from 'expo-router';

import { parseInternalPath } from './internal-path';

export interface SignInIntent {
  /** The internal address, with its query, to open after sign-in. */
  next?: string;
  /** Preselected for a new account. A user with the other role is not sent to `next`. */
  role?: Role;
}

export function getSignInHref({ next, role }: SignInIntent = {}): Href {
  return { pathname: '/sign-in', params: { ...(next && { next }), ...(role && { role }) } };
}

/** Reads route parameters, which any link can set, and drops the invalid ones. */
export function parseSignInIntent({
  next,
  role,
}: {
  next?: unknown;
  role?: unknown;
}): SignInIntent {
  return {
    next: parseInternalPath(next),
    role: ROLES.find((knownRole) => knownRole === role),
  };
}
