import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useLocale } from '@/lib/i18n/locale';

import type { CityCatalog } from './city-catalog';

export async function loadCityCatalog(): Promise<CityCatalog> {
  const { cityCatalog } = await import('./city-catalog');
  return cityCatalog;
}

/** Loads the cities on first use. In a browser this is a download, which can fail. */
export function useCityCatalog(): UseQueryResult<CityCatalog> {
  return useQuery({ queryKey: ['city-catalog'], queryFn: loadCityCatalog, staleTime: Infinity });
}

/** Returns a lookup of city names, which gives undefined for an unknown id and while loading. */
export function useCityNames(): (cityId: number) => string | undefined {
  const locale = useLocale();
  const { data: catalog } = useCityCatalog();
  return useCallback(
    (cityId) => {
      const city = catalog?.findCity(cityId);
      return city && catalog?.getCityName(city, locale);
    },
    [catalog, locale],
  );
}
