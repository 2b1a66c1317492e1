import type { Offer } from '@onhand/core/contract/offer';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferPeriod } from '@/features/offers/offer-cache';
import { OfferCard } from '@/features/offers/offer-card';
import { useOffers } from '@/features/offers/offer-queries';
import { VerifiedMark } from '@/features/verification/verified-mark';
import { LANDING_PATHS } from '@/lib/navigation/landing-paths';
import { useUser } from '@/lib/session/session-store';
import { Button } from '@/ui/button';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { ErrorBanner } from '@/ui/error-banner';
import { ListPlaceholder } from '@/ui/list-placeholder';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';

import { StaffingStatus } from './staffing-status';

const PERIODS = ['upcoming', 'past'] as const;

function ShiftRow({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View className="px-4 pb-3">
      {offer.invitation ? (
        <OfferCard
          offer={offer}
          overline={offer.recruiter?.company_name ?? t('names.deletedAccount')}
        >
          <VerifiedMark business={offer.recruiter} />
        </OfferCard>
      ) : (
        <OfferCard offer={offer}>
          <StaffingStatus offer={offer} />
        </OfferCard>
      )}
    </View>
  );
}

function ShiftList({ period }: { period: OfferPeriod }): ReactNode {
  const { t } = useTranslation('offers');
  const role = useUser()?.role ?? 'recruiter';
  const offersQuery = useOffers(period);
  const { data: offers, error } = offersQuery;

  function loadNextPage(): void {
    if (offersQuery.hasNextPage) void offersQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (!offers) return <ListPlaceholder query={offersQuery} />;
  if (offers.length === 0) {
    return (
      <ScrollableEmptyState
        icon={CalendarClock}
        title={t(`shifts.empty.${period}`)}
        message={t(`shifts.empty.${role}`)}
      >
        <Button
          label={t(`shifts.emptyAction.${role}`)}
          onPress={() => router.navigate(LANDING_PATHS[role])}
        />
      </ScrollableEmptyState>
    );
  }
  return (
    <FlashList
      data={offers}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item }) => <ShiftRow offer={item} />}
      // A new first offer must appear, not be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListFooterComponent={
        offersQuery.isFetchNextPageError ? (
          <ErrorBanner error={error} onRetry={loadNextPage} />
        ) : null
      }
    />
  );
}

export function ShiftsScreen(): ReactNode {
  const { t } = useTranslation(['offers', 'common']);
  const [period, setPeriod] = useState<OfferPeriod>('upcoming');
  const title = t('common:tabs.shifts');
  const options = PERIODS.map((value) => ({ value, label: t(`shifts.${value}`) }));

  return (
    <Screen title={title} isScrollable={false}>
      <View className="px-4 pb-3">
        <SegmentedControl label={title} options={options} value={period} onChange={setPeriod} />
      </View>
      <ShiftList key={period} period={period} />
    </Screen>
  );
}
