import type { Offer } from '@onhand/core/contract/offer';
import type { ResolvedPeriod } from '@onhand/core/contract/period';
import { type Account, LYON, WAITER } from './accounts';

/** Offers `seeker` a shift tomorrow evening. `fields` replaces fields of the request. */
export async function sendOffer(
  recruiter: Account,
  seeker: Account,
  fields: object = {},
): Promise<Offer> {
  const { starts_at, ends_at } = await recruiter.get<ResolvedPeriod>(
    `/period?city_id=${LYON}&when=tomorrow`,
  );
  return recruiter.post<Offer>('/offers', {
    activity_id: WAITER,
    city_id: LYON,
    starts_at,
    ends_at,
    hourly_rate: 15,
    address: 'Place des Terreaux',
    places: 1,
    candidate_ids: [seeker.id],
    ...fields,
  });
}
