import type { City } from '@onhand/core/catalog/cities';
import { listCitiesWithin } from '@onhand/core/catalog/geography';

const MAX_MEMOIZED_AREA_COUNT = 1000;
const cityIdsByArea = new Map<string, readonly number[]>();

/** Nearest first. Memoized, because each area takes a scan of the catalogue, which never changes. */
export function listNearbyCityIds(center: City, radiusKm: number): readonly number[] {
  const area = `${center.id}:${radiusKm}`;
  let cityIds = cityIdsByArea.get(area);
  if (!cityIds) {
    if (cityIdsByArea.size >= MAX_MEMOIZED_AREA_COUNT) cityIdsByArea.clear();
    cityIds = listCitiesWithin(center, radiusKm).map(({ city }) => city.id);
    cityIdsByArea.set(area, cityIds);
  }
  return cityIds;
}
