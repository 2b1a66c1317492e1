import type { City } from '@onhand/core/catalog/cities';
import { listCitiesWithin } from '@onhand/core/catalog/geography';
import { LRUCache } from 'lru-cache';

export interface NearbyCities {
  /** Nearest first. */
  cityIds: readonly number[];
  /** By population. */
  largestCityId: number;
}

const citiesByArea = new LRUCache<string, NearbyCities>({ max: 1000 });

/** Memoized, because each area takes a scan of the catalogue, which never changes. */
export function findNearbyCities(center: City, radiusKm = 0): NearbyCities {
  if (radiusKm === 0) return { cityIds: [center.id], largestCityId: center.id };
  const area = `${center.id}:${radiusKm}`;
  const nearbyCities = citiesByArea.get(area) ?? scanCatalog(center, radiusKm);
  citiesByArea.set(area, nearbyCities);
  return nearbyCities;
}

function scanCatalog(center: City, radiusKm: number): NearbyCities {
  const cities = listCitiesWithin(center, radiusKm).map(({ city }) => city);
  const [largestCity = center] = cities.toSorted((a, b) => b.population - a.population);
  return { cityIds: cities.map(({ id }) => id), largestCityId: largestCity.id };
}
