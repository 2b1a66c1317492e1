import { router } from 'expo-router';
import { useEffect } from 'react';

import { getSignInHref } from '@/lib/navigation/sign-in-intent';

import { readPendingSignIn } from './pending-sign-in';

/** On mount, reopens a sign-in that was waiting for its code when the app was terminated. */
export function useResumeSignIn(): void {
  useEffect(() => {
    void readPendingSignIn().then((pendingSignIn) => {
      if (pendingSignIn) router.navigate(getSignInHref(pendingSignIn.intent));
    });
  }, []);
}
