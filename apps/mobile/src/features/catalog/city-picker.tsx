import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/lib/i18n/locale';
import { ErrorState } from '@/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import type { CityCatalog } from './city-catalog';
import { PickerList } from './picker-list';
import type { PickerRow } from './picker-option';
import { PickerSheet, type PickerProps } from './picker-sheet';
import { useCityCatalog } from './use-city-catalog';

const MAX_RESULT_COUNT = 40;

function CityList({ catalog, ...pickerProps }: PickerProps & { catalog: CityCatalog }): ReactNode {
  const { t } = useTranslation('catalog');
  const locale = useLocale();
  const searchRows = useCallback(
    (query: string): PickerRow[] =>
      catalog.searchCities(query, MAX_RESULT_COUNT).map((city) => ({
        type: 'option',
        id: city.id,
        title: catalog.getCityName(city, locale),
        subtitle: catalog.describeCityArea(city, locale),
      })),
    [catalog, locale],
  );
  useEffect(() => void catalog.loadCitySearchIndex(), [catalog]);

  return (
    <PickerList
      {...pickerProps}
      searchLabel={t('city.search')}
      emptyMessage={t('city.empty')}
      searchRows={searchRows}
    />
  );
}

/** Mounted only while the sheet is open, so a closed picker loads no city. */
function CityPickerContent(pickerProps: PickerProps): ReactNode {
  const { data: catalog, error, refetch } = useCityCatalog();
  if (catalog) return <CityList {...pickerProps} catalog={catalog} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="h-12" />
      <Skeleton className="h-64" />
    </SkeletonGroup>
  );
}

export function CityPicker(pickerProps: PickerProps): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <PickerSheet {...pickerProps} title={t('city.title')}>
      <CityPickerContent {...pickerProps} />
    </PickerSheet>
  );
}
