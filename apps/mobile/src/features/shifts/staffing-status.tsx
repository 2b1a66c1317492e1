import type { Offer } from '@onhand/core/contract/offer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInvitationState } from '@/features/offers/offer-rules';
import { ProgressBar } from '@/ui/progress-bar';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

/** A recruiter's view of an offer: how many places are taken, by whom, and what is outstanding. */
export function StaffingStatus({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const { status, accepted_count, places, invitees } = offer;
  const states = invitees.map((invitee) => getInvitationState(offer, invitee));
  const progressLabel = t('staffing.confirmed', { count: accepted_count, places });
  const acceptedNames = invitees
    .filter((invitee) => invitee.status === 'accepted')
    .map(({ candidate }) => candidate.first_name);

  function renderTag(): ReactNode {
    if (states.includes('ended')) return <Tag tone="neutral" label={t('staffing.toConfirm')} />;
    if (states.includes('worked')) return <Tag label={t('states.recruiter.worked')} />;
    if (status === 'filled') return <Tag label={t('staffing.filled')} />;
    if (status === 'expired') return <Tag tone="neutral" label={t('staffing.expired')} />;
    const count = states.filter((state) => state === 'pending').length;
    if (count === 0) return <Tag tone="danger" label={t('staffing.nobodyPending')} />;
    return <Tag tone="neutral" label={t('staffing.pending', { count })} />;
  }

  if (status === 'cancelled') {
    return (
      <View className="flex-row">
        <Tag tone="danger" label={t('staffing.cancelled')} />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View role="status" className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="bodyStrong">{progressLabel}</Text>
        {renderTag()}
      </View>
      <ProgressBar percent={(100 * accepted_count) / places} label={progressLabel} />
      {acceptedNames.length > 0 && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {acceptedNames.join(', ')}
        </Text>
      )}
    </View>
  );
}
