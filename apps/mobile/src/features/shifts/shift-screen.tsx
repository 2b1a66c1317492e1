import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOffer } from '@/features/offers/offer-queries';
import { isUnknownIdError } from '@/lib/api/errors';
import { EmptyState } from '@/ui/empty-state';
import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';

import { InviteMoreButton, RecruiterShift } from './recruiter-shift';
import { SeekerShift } from './seeker-shift';

export function ShiftScreen(): ReactNode {
  const { t } = useTranslation('offers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const offerQuery = useOffer(id);
  const { data: offer, error } = offerQuery;
  const isMissing = isUnknownIdError(error);

  if (!offer || isMissing) {
    return (
      <Screen title={t('shift.title')} backFallback="/shifts">
        {isMissing ? (
          <EmptyState
            icon={CalendarX}
            title={t('shift.missingTitle')}
            message={t('shift.missingMessage')}
          />
        ) : (
          <QueryPlaceholder query={offerQuery} />
        )}
      </Screen>
    );
  }

  const { invitation } = offer;
  return (
    <Screen
      title={t('shift.title')}
      backFallback="/shifts"
      footer={!invitation && offer.status === 'open' && <InviteMoreButton offer={offer} />}
    >
      {invitation ? (
        <SeekerShift offer={offer} invitation={invitation} />
      ) : (
        <RecruiterShift offer={offer} />
      )}
    </Screen>
  );
}
