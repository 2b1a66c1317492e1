// Loaded only through `use-city-catalog.ts`, so that the city table is a web chunk of its own.
import { describeCityArea, findCity, getCityName } from '@onhand/core/catalog/cities';
import { searchCities } from '@onhand/core/catalog/city-search';
import { findNearestCity } from '@onhand/core/catalog/geography';

export const cityCatalog = {
  describeCityArea,
  findCity,
  findNearestCity,
  getCityName,
  searchCities,
};

export type CityCatalog = typeof cityCatalog;
