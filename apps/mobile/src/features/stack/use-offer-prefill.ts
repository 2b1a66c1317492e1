import type { ResolvedPeriod } from '@onhand/core/contract/period';
import { useEffect, useMemo } from 'react';

import { cacheSearchPrefill, type OfferPrefill } from '@/features/offers/offer-prefill';

import type { StackSearch } from './stack-search';

/** The fields of an offer that `search` and its `period` determine. The stack's CVs get them too. */
export function useOfferPrefill(
  { activity_id, city_id }: StackSearch,
  period: ResolvedPeriod | undefined,
): OfferPrefill {
  const { date, start_time, end_time } = period ?? {};
  const prefill = useMemo(
    () => ({ activity_id, city_id, date, start_time, end_time }),
    [activity_id, city_id, date, start_time, end_time],
  );
  useEffect(() => cacheSearchPrefill(prefill), [prefill]);
  return prefill;
}
