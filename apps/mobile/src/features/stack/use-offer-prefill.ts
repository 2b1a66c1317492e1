import type { ResolvedPeriod } from '@onhand/core/contract/period';
import { useEffect, useMemo } from 'react';

import { cacheSearchPrefill, type OfferPrefill } from '@/features/offers/offer-prefill';
import { roundHours } from '@/features/offers/round-hours';

import type { StackSearch } from './stack-search';

/** The fields of an offer that `search` and its `period` determine. The stack's CVs get them too. */
export function useOfferPrefill(
  { activity_id, city_id, when }: StackSearch,
  period: ResolvedPeriod | undefined,
): OfferPrefill {
  // These two periods can start at the current minute, which nobody would write in an offer.
  const hours = period && (when === 'now' || when === 'tonight') ? roundHours(period) : period;
  const { start_time, end_time } = hours ?? {};
  const date = period?.date;
  const prefill = useMemo(
    () => ({ activity_id, city_id, date, start_time, end_time }),
    [activity_id, city_id, date, start_time, end_time],
  );
  useEffect(() => cacheSearchPrefill(prefill), [prefill]);
  return prefill;
}
