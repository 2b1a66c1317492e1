import { type City, listCities } from '@onhand/core/catalog/cities';
import { LOCALES } from '@onhand/core/locale';
import { getCountries } from 'libphonenumber-js/min';
import { normalizePhrase } from './words';

/** Smaller towns share names with businesses, such as Orange. */
const MIN_WELL_KNOWN_POPULATION = 40_000;
/** A postcode, department number or arrondissement. */
const AREA_NUMBER = /\b(?:\d{5}|\d{1,3}(?:er|e|eme)?|2[ab]|cedex|arrondissement)\b/g;
const CITY_AND_STATE = /^\p{Lu}[\p{L} .]{2,20}, (?!SA$)[A-Z]{2}(?: \d{5})?$/u;

function toPlaceKey(text: string): string {
  return normalizePhrase(normalizePhrase(text).replace(AREA_NUMBER, '')).replace(
    /\bst(e?)\b/g,
    'saint$1',
  );
}

const CITIES_BY_NAME = new Map<string, City[]>();
for (const city of listCities()) {
  for (const key of new Set(
    [city.name, ...Object.values(city.localizedNames ?? {})].map(toPlaceKey),
  )) {
    CITIES_BY_NAME.set(key, [...(CITIES_BY_NAME.get(key) ?? []), city]);
  }
}

const COUNTRY_NAMES = new Set([
  ...['uk', 'usa', 'england', 'angleterre', 'scotland', 'ecosse', 'wales'],
  ...LOCALES.flatMap((locale) => {
    const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
    return getCountries().map((code) => toPlaceKey(displayNames.of(code) ?? code));
  }),
]);

/** Large cities outside the catalogue's euro area that CVs often name. */
const FOREIGN_CITY_NAMES = new Set(
  `london, londres, manchester, birmingham, leeds, liverpool, bristol, brighton, edinburgh, glasgow,
  geneve, geneva, lausanne, zurich, montreal, quebec, toronto, new york, sydney, melbourne, dubai,
  casablanca, marrakech, rabat, alger, oran, tunis, dakar, abidjan`.split(/,\s+/),
);

/** Returns the cities named exactly `text`, apart from area numbers, largest first. */
export function listCitiesNamed(text: string): City[] {
  return CITIES_BY_NAME.get(toPlaceKey(text)) ?? [];
}

export function isCountryOrState(text: string): boolean {
  return COUNTRY_NAMES.has(toPlaceKey(text)) || /^(?!SA)[A-Z]{2}$/.test(text);
}

export function isPossiblePlace(text: string): boolean {
  return isCertainPlace(text) || isCountryOrState(text) || listCitiesNamed(text).length > 0;
}

export function isCertainPlace(text: string): boolean {
  const key = toPlaceKey(text);
  if (COUNTRY_NAMES.has(key) || FOREIGN_CITY_NAMES.has(key)) return true;
  if (CITY_AND_STATE.test(text) || /^\(?(?:\d{2}|\d{5})\)?$/.test(text)) return true;
  const [city] = listCitiesNamed(text);
  return city !== undefined && (city.population >= MIN_WELL_KNOWN_POPULATION || /\d/.test(text));
}
