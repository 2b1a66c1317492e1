import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useRoutePath } from 'expo-router';
import { useCallback } from 'react';

import { getSignInHref } from '@/lib/navigation/sign-in-intent';
import { getUser } from '@/lib/session/session-store';
import { showErrorToast } from '@/ui/toast';

import {
  consumeContactIntent,
  saveContactIntent,
  type ContactAction,
  type ContactPrerequisite,
} from './contact-intent';
import { hasRecruiterProfile } from './recruiter-profile';

interface ContactAttempt {
  action: ContactAction;
  /** The screen that the user has just left, when the attempt resumes an earlier tap. */
  returnedFrom?: ContactPrerequisite;
}

interface ContactFlow {
  startAction: (action: ContactAction) => void;
  pendingAction: ContactAction | undefined;
}

async function findMissingPrerequisite(): Promise<ContactPrerequisite | null> {
  if (!getUser()) return 'sign-in';
  return (await hasRecruiterProfile()) ? null : 'profile';
}

/** Leads through sign-in and the Recruiter Profile where needed, then calls `performAction`. */
export function useContactFlow(
  candidateId: string,
  performAction: (action: ContactAction) => Promise<void>,
): ContactFlow {
  const routePath = useRoutePath();

  async function attemptContact({ action, returnedFrom }: ContactAttempt): Promise<void> {
    const prerequisite = await findMissingPrerequisite();
    if (!prerequisite) return performAction(action);
    // Going back without completing a prerequisite cancels the action.
    if (prerequisite === returnedFrom) return;

    await saveContactIntent({ candidateId, action, prerequisite });
    if (prerequisite === 'profile') router.navigate('/business');
    else router.navigate(getSignInHref({ next: routePath, role: 'recruiter' }));
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: attemptContact,
    onError: showErrorToast,
  });

  useFocusEffect(
    useCallback(() => {
      void consumeContactIntent(candidateId).then((intent) => {
        if (intent) mutate({ action: intent.action, returnedFrom: intent.prerequisite });
      });
    }, [candidateId, mutate]),
  );

  return {
    startAction(action) {
      if (!isPending) mutate({ action });
    },
    pendingAction: isPending ? variables.action : undefined,
  };
}
