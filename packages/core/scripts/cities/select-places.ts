import type { City } from '../../src/catalog/city-types';
import { ALIASES, CORRECTIONS, MISFILED_DISTRICTS } from './corrections';
import { findDepartment } from './french-departments';
import { LOCALIZED_NAMES } from './localized-names';
import type { GeoNamesRecord } from './read-geonames';

export interface Place extends City {
  /** Further names that find this place, such as those of its districts. */
  aliases: string[];
}

interface Coverage {
  homeCountry: string;
  foreignCountries: string[];
  minForeignPopulation: number;
}

/** Sections of a city, and seats of municipal arrondissements. */
const DISTRICT_FEATURE_CODES = ['PPLX', 'PPLA5'];
/** Historical, abandoned and destroyed places. */
const UNINHABITED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

/** Returns the key used by the correction tables: `93/Saint-Ouen`, `BE/Brussels`. */
export function getPlaceKey(record: GeoNamesRecord): string {
  return `${findDepartment(record)?.code ?? record.countryCode}/${record.name}`;
}

export function correctRecord(record: GeoNamesRecord): GeoNamesRecord {
  return { ...record, ...CORRECTIONS[getPlaceKey(record)] };
}

/** GeoNames files each part of overseas France as a country of its own. */
function getCountry(record: GeoNamesRecord): string {
  return findDepartment(record) ? 'FR' : record.countryCode;
}

function isCovered(record: GeoNamesRecord, coverage: Coverage): boolean {
  if (UNINHABITED_FEATURE_CODES.includes(record.featureCode)) return false;
  const country = getCountry(record);
  if (country === coverage.homeCountry) return true;
  return (
    coverage.foreignCountries.includes(country) && record.population > coverage.minForeignPopulation
  );
}

function isDistrict(record: GeoNamesRecord): boolean {
  return (
    DISTRICT_FEATURE_CODES.includes(record.featureCode) ||
    MISFILED_DISTRICTS.includes(getPlaceKey(record))
  );
}

/** Omits names such as "Lyon 03", which the city's own name already matches. */
function listDistrictNames(city: GeoNamesRecord, districts: GeoNamesRecord[]): string[] {
  if (!city.admin4Code) return [];
  return districts
    .filter((district) => district.countryCode === city.countryCode)
    .filter((district) => district.admin4Code === city.admin4Code)
    .map((district) => district.name.replace(`${city.name} `, ''))
    .filter((name) => !/\d/.test(name));
}

function buildPlace(record: GeoNamesRecord, districts: GeoNamesRecord[]): Place {
  const placeKey = getPlaceKey(record);
  return {
    id: record.geonameId,
    name: record.name,
    localizedNames: LOCALIZED_NAMES[placeKey] ?? null,
    country: getCountry(record),
    department: findDepartment(record) ?? null,
    latitude: record.latitude,
    longitude: record.longitude,
    population: record.population,
    timeZone: record.timezone,
    aliases: [...(ALIASES[placeKey] ?? []), ...listDistrictNames(record, districts)].sort(),
  };
}

/** Returns the cities among `records` that `coverage` includes, by descending population. */
export function selectPlaces(records: GeoNamesRecord[], coverage: Coverage): Place[] {
  const coveredRecords = records.map(correctRecord).filter((record) => isCovered(record, coverage));
  const districts = coveredRecords.filter(isDistrict);
  return coveredRecords
    .filter((record) => !isDistrict(record))
    .map((record) => buildPlace(record, districts))
    .sort((a, b) => b.population - a.population || a.id - b.id);
}
