import type { Role } from '@onhand/core/contract/endpoint';
import { Redirect, useRoutePath } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useUser } from '../session/session-store';
import { LANDING_PATHS } from './landing-paths';
import { getSignInHref } from './sign-in-intent';

interface RequireUserProps {
  /** Without it, any signed-in user passes. */
  role?: Role;
  children: ReactNode;
}

/** Guards a route: a visitor signs in and returns, and the other role gets its landing screen. */
export function RequireUser({ role, children }: RequireUserProps): ReactNode {
  const user = useUser();
  const routePath = useRoutePath();

  if (!user) return <Redirect href={getSignInHref({ next: routePath, role })} />;
  if (role && user.role !== role) return <Redirect href={LANDING_PATHS[user.role]} />;
  // The key discards one account's component state when another signs in.
  return <Fragment key={user.id}>{children}</Fragment>;
}
