import { OFFER_LIMITS, type Offer } from '@onhand/core/contract/offer';
import { create } from 'zustand';

import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { useSessionStore } from '@/lib/session/session-store';
import { showToast } from '@/ui/toast';

import type { Recipient } from './recipients';

/** What the selected people will receive: a new offer, `offer` itself, or a copy of `offer`. */
export type SelectionPurpose = { type: 'new' } | { type: 'invite' | 'repeat'; offer: Offer };

interface SelectionState {
  /** Null outside selection mode. */
  purpose: SelectionPurpose | null;
  recipients: Recipient[];
}

/** Shared by the Stack and the shortlist, so that one offer can go to people from both. */
export const useSelectionStore = create<SelectionState>(() => ({ purpose: null, recipients: [] }));

export function startSelection(purpose: SelectionPurpose, recipients: Recipient[] = []): void {
  useSelectionStore.setState({ purpose, recipients });
}

export function endSelection(): void {
  useSelectionStore.setState({ purpose: null, recipients: [] });
}

export function toggleRecipient({ id, first_name }: Recipient): void {
  const { recipients } = useSelectionStore.getState();
  if (recipients.some((recipient) => recipient.id === id)) {
    useSelectionStore.setState({ recipients: recipients.filter((other) => other.id !== id) });
  } else if (recipients.length < OFFER_LIMITS.inviteeCount) {
    useSelectionStore.setState({ recipients: [...recipients, { id, first_name }] });
  } else {
    showToast(getFieldErrorMessage({ code: 'too_many', limit: recipients.length }), 'error');
  }
}

/** Returns undefined outside selection mode. */
export function useIsSelected(candidateId: string): boolean | undefined {
  return useSelectionStore(({ purpose, recipients }) =>
    purpose ? recipients.some(({ id }) => id === candidateId) : undefined,
  );
}

// A selection survives only the change from a visitor to a recruiter.
useSessionStore.subscribe(({ user, generation }, previousSession) => {
  if (generation === previousSession.generation) return;
  if (previousSession.user || user?.role !== 'recruiter') endSelection();
});
