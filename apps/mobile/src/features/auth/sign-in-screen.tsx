import type { Role } from '@onhand/core/contract/endpoint';
import { router, useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';

import { LANDING_PATHS } from '@/lib/navigation/landing-paths';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { resetNavigation } from '@/lib/navigation/reset-navigation';
import { parseSignInIntent, type SignInIntent } from '@/lib/navigation/sign-in-intent';
import { useUser } from '@/lib/session/session-store';

import { clearPendingSignIn } from './pending-sign-in';
import { SignInSteps } from './sign-in-steps';

function leaveSignIn(userRole: Role, { next, role = userRole }: SignInIntent): void {
  if (next && role === userRole) router.dismissTo(next);
  else if (userRole === 'recruiter') navigateBack(LANDING_PATHS.recruiter);
  else resetNavigation(LANDING_PATHS.seeker);
}

export function SignInScreen(): ReactNode {
  // `useLocalSearchParams` would decode `next` a second time, and corrupt its own query.
  const { next, role } = parseSignInIntent(useRoute().params ?? {});
  const userRole = useUser()?.role;
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (userRole) leaveSignIn(userRole, { next, role });
    }, [next, role, userRole]),
  );

  // Going back abandons the sign-in. Terminating the app emits no such event.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void clearPendingSignIn()),
    [navigation],
  );

  return <SignInSteps intent={{ next, role }} />;
}
