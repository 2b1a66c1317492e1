// Loaded only through `loadCityCatalog`. If a second `import()` reached the city table, Metro would
// move the table into the common chunk, which every web page loads.
import { describeCityArea, findCity, getCityName } from '@onhand/core/catalog/cities';
import { loadCitySearchIndex, searchCities } from '@onhand/core/catalog/city-search';
import { findNearestCity, listCitiesWithin } from '@onhand/core/catalog/geography';

export const cityCatalog = {
  describeCityArea,
  findCity,
  findNearestCity,
  getCityName,
  listCitiesWithin,
  loadCitySearchIndex,
  searchCities,
};

export type CityCatalog = typeof cityCatalog;
