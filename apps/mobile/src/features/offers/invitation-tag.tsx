import type { Invitation, Offer } from '@onhand/core/contract/offer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/ui/tag';
import type { Tone } from '@/ui/tones';

import { getInvitationState, type InvitationState } from './offer-rules';

const TONES_BY_STATE: Partial<Record<InvitationState, Tone>> = {
  accepted: 'brand',
  worked: 'brand',
  withdrawn: 'danger',
  cancelled: 'danger',
};

interface InvitationTagProps {
  offer: Offer;
  invitation: Invitation;
}

/** The state of `invitation`, labelled for the role that views `offer`. */
export function InvitationTag({ offer, invitation }: InvitationTagProps): ReactNode {
  const { t } = useTranslation('offers');
  const state = getInvitationState(offer, invitation);
  const viewerRole = offer.invitation ? 'seeker' : 'recruiter';
  return (
    <View role="status" className="flex-row">
      <Tag label={t(`states.${viewerRole}.${state}`)} tone={TONES_BY_STATE[state] ?? 'neutral'} />
    </View>
  );
}
