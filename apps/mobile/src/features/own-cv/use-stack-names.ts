import { findActivity } from '@onhand/core/catalog/activities';
import type { Rank } from '@onhand/core/contract/stack';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';

/** Returns a function that names a stack: "Waiter · Lyon". */
export function useStackNames(): (stack: Pick<Rank, 'activity_id' | 'city_id'>) => string {
  const locale = useLocale();
  const getCityName = useCityNames();
  return ({ activity_id, city_id }) =>
    joinDetails([findActivity(activity_id)?.name[locale], getCityName(city_id)]);
}
