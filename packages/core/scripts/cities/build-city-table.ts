import { COORDINATE_SCALE, type CityArea, type CityTable } from '../../src/catalog/city-types';
import type { Locale } from '../../src/locale';
import type { Place } from './select-places';

function getCountryName(country: string, locale: Locale): string {
  return new Intl.DisplayNames(locale, { type: 'region' }).of(country) ?? country;
}

function serializeArea({ country, department, timeZone }: Place): string {
  return JSON.stringify({ country, department, timeZone } satisfies CityArea);
}

/** Converts `places` to the bundled column format, keeping their order. */
export function buildCityTable(places: Place[]): CityTable {
  const serializedAreas = [...new Set(places.map(serializeArea))];
  const countries = [...new Set(places.map((place) => place.country))];
  return {
    ids: places.map((place) => place.id),
    names: places.map((place) => place.name),
    latitudes: places.map((place) => Math.round(place.latitude * COORDINATE_SCALE)),
    longitudes: places.map((place) => Math.round(place.longitude * COORDINATE_SCALE)),
    populations: places.map((place) => place.population),
    areaIndexes: places.map((place) => serializedAreas.indexOf(serializeArea(place))),
    areas: serializedAreas.map((area) => JSON.parse(area) as CityArea),
    countryNames: Object.fromEntries(
      countries.map((country) => [
        country,
        { fr: getCountryName(country, 'fr'), en: getCountryName(country, 'en') },
      ]),
    ),
    localizedNamesById: Object.fromEntries(
      places.flatMap(({ id, localizedNames }) => (localizedNames ? [[id, localizedNames]] : [])),
    ),
    aliases: places.flatMap((place, rowIndex) =>
      [...new Set([...Object.values(place.localizedNames ?? {}), ...place.aliases])]
        .filter((name) => name !== place.name)
        .map((name) => ({ rowIndex, name })),
    ),
  };
}
