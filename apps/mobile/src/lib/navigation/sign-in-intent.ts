import { ROLES, type Role } from '@onhand/core/contract/endpoint';
import type { Href } from 'expo-router';

export interface SignInIntent {
  /** The internal address, with its query, to open after sign-in. */
  next?: string;
  /** Preselected for a new account. A user with the other role is not sent to `next`. */
  role?: Role;
}

/** One leading slash, then a letter: browsers read `//host` and `/\host` as another origin. */
const INTERNAL_PATH = /^\/[a-z]/;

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
    next: typeof next === 'string' && INTERNAL_PATH.test(next) ? next : undefined,
    role: ROLES.find((knownRole) => knownRole === role),
  };
}
