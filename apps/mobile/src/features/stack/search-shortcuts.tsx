import { findActivity } from '@onhand/core/catalog/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import type { IconComponent } from '@/ui/icon';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

import { countFilters, type CompleteSearch } from './stack-search';

interface SearchShortcutsProps {
  title: string;
  icon: IconComponent;
  searches: readonly CompleteSearch[];
  onSelect: (search: CompleteSearch) => void;
}

/** A titled list of whole searches. It renders nothing when `searches` is empty. */
export function SearchShortcuts({
  title,
  icon,
  searches,
  onSelect,
}: SearchShortcutsProps): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const getCityName = useCityNames();
  if (searches.length === 0) return null;

  function describeCriteria(search: CompleteSearch): string {
    const filterCount = countFilters(search);
    return joinDetails([
      search.when && t(`period.${search.when}`),
      search.radius_km ? t('distance', { distanceKm: search.radius_km }) : undefined,
      filterCount > 0 ? t('filters.count', { count: filterCount }) : undefined,
    ]);
  }

  return (
    <Section title={title}>
      <ListGroup>
        {searches.map((search) => (
          <ListRow
            key={`${search.activity_id}:${search.city_id}`}
            icon={icon}
            title={joinDetails([
              findActivity(search.activity_id)?.name[locale],
              getCityName(search.city_id),
            ])}
            subtitle={describeCriteria(search)}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
