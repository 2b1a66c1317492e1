import { OFFER_LIMITS } from '@onhand/core/contract/constants';
import type { Offer } from '@onhand/core/contract/offer';
import { create } from 'zustand';

import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { i18n } from '@/lib/i18n/i18n';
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

/** The server skips such a person, so selecting them would send nothing. */
function isAlreadyInvited({ invitees }: Offer, candidateId: string): boolean {
  return invitees.some(
    ({ candidate, status }) => candidate.id === candidateId && status !== 'cancelled',
  );
}

export function toggleRecipient({ id, first_name }: Recipient): void {
  const { purpose, recipients } = useSelectionStore.getState();
  if (recipients.some((recipient) => recipient.id === id)) {
    useSelectionStore.setState({ recipients: recipients.filter((other) => other.id !== id) });
  } else if (purpose?.type === 'invite' && isAlreadyInvited(purpose.offer, id)) {
    showToast(i18n.t('selection.alreadyInvited', { ns: 'offers', name: first_name }), 'error');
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
