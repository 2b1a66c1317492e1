import type { Locale } from '../locale';
import { CITY_TABLE, getCityAt } from './city-table';
import type { City } from './city-types';

export type { City };

export function findCity(id: number): City | undefined {
  // Rows are in population order, so the scan is short for most ids and needs no index at load.
  const rowIndex = CITY_TABLE.ids.indexOf(id);
  return rowIndex === -1 ? undefined : getCityAt(rowIndex);
}

/** Returns every city by descending population. It decodes all rows: avoid it in the app. */
export function listCities(): City[] {
  return CITY_TABLE.ids.map((_id, rowIndex) => getCityAt(rowIndex));
}

export function getCityName(city: City, locale: Locale): string {
  return city.localizedNames?.[locale] ?? city.name;
}

/** Disambiguates cities of one name: "Rhône (69)" in France, the country elsewhere. */
export function describeCityArea(city: City, locale: Locale): string {
  if (city.department) return `${city.department.name} (${city.department.code})`;
  return CITY_TABLE.countryNames[city.country]?.[locale] ?? city.country;
}
