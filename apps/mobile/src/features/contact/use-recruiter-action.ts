import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useRoutePath } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getSignInHref } from '@/lib/navigation/sign-in-intent';
import { getUser } from '@/lib/session/session-store';
import { showErrorToast } from '@/ui/toast';

type Action = () => Promise<void>;

interface RecruiterAction {
  startAction: () => void;
  isPending: boolean;
}

/** For an action that needs an account but no Recruiter Profile. A visitor signs in first. */
export function useRecruiterAction(performAction: Action): RecruiterAction {
  const routePath = useRoutePath();
  // Captured at the tap, so that the account's data cannot turn a resumed "add" into a "remove".
  const interruptedAction = useRef<Action | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (action: Action) => action(),
    onError: showErrorToast,
  });

  useFocusEffect(
    useCallback(() => {
      const action = interruptedAction.current;
      interruptedAction.current = null;
      if (action && getUser()?.role === 'recruiter') mutate(action);
    }, [mutate]),
  );

  function startAction(): void {
    if (isPending) return;
    if (getUser()) return mutate(performAction);
    interruptedAction.current = performAction;
    router.navigate(getSignInHref({ next: routePath, role: 'recruiter' }));
  }

  return { startAction, isPending };
}
