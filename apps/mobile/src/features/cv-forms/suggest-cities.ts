import { loadCityCatalog } from '@/features/catalog/use-city-catalog';

const LARGE_CITY_COUNT = 10;
const COMMUTE_RADIUS_KM = 15;

/** The towns around the main city, largest first. Without a main city, the largest cities. */
export async function suggestCityIds(mainCityId: number | undefined): Promise<number[]> {
  const catalog = await loadCityCatalog();
  const mainCity = mainCityId === undefined ? undefined : catalog.findCity(mainCityId);
  if (!mainCity) return catalog.searchCities('', LARGE_CITY_COUNT).map(({ id }) => id);

  return catalog
    .listCitiesWithin(mainCity, COMMUTE_RADIUS_KM)
    .sort((first, second) => second.city.population - first.city.population)
    .map(({ city }) => city.id);
}
