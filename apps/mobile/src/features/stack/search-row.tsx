import { findActivity } from '@onhand/core/catalog/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { formatDate, formatHours, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { ListRow, type ListRowProps } from '@/ui/list';

import { countFilters, type CompleteSearch } from './stack-search';

interface SearchRowProps extends Pick<ListRowProps, 'icon' | 'trailing' | 'onPress'> {
  search: CompleteSearch;
}

/** Describes a whole search in one list row. */
export function SearchRow({ search, ...rowProps }: SearchRowProps): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const getCityName = useCityNames();
  const { when, date, start_time, end_time, radius_km } = search;
  const filterCount = countFilters(search);

  return (
    <ListRow
      {...rowProps}
      title={joinDetails([
        findActivity(search.activity_id)?.name[locale],
        getCityName(search.city_id),
      ])}
      subtitle={joinDetails([
        when && t(`period.${when}`),
        date && formatDate(date, locale),
        start_time && end_time && formatHours({ start_time, end_time }, locale),
        radius_km ? t('distance', { distanceKm: radius_km }) : undefined,
        filterCount > 0 ? t('filters.count', { count: filterCount }) : undefined,
      ])}
    />
  );
}
