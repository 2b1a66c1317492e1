import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useCityCatalog } from '@/features/catalog/use-city-catalog';

import { parseSearch, type StackSearch } from './stack-search';

/** The search in the address. The object keeps its identity until the search changes. */
export function useStackSearch(): StackSearch {
  const serializedParams = JSON.stringify({ ...useLocalSearchParams(), cv: undefined });
  const { data: catalog } = useCityCatalog();

  return useMemo(() => {
    const search = parseSearch(JSON.parse(serializedParams) as Record<string, unknown>);
    const isCityUnknown = search.city_id && catalog && !catalog.findCity(search.city_id);
    return isCityUnknown ? { ...search, city_id: undefined } : search;
  }, [serializedParams, catalog]);
}

/** Writes `changes` to the address, and deselects the CV. An undefined value removes a criterion. */
export function changeSearch(changes: Partial<StackSearch>): void {
  router.setParams({ ...changes, cv: undefined });
}
