import type { Locale } from '../locale';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Department {
  /** INSEE code, such as `69`, `2A` or `974`. */
  code: string;
  name: string;
}

export interface CityArea {
  /** ISO 3166-1 alpha-2 code. Overseas France is `FR`. */
  country: string;
  /** `null` outside France. */
  department: Department | null;
  /** IANA time zone name. */
  timeZone: string;
}

export interface City extends Coordinates, CityArea {
  /** GeoNames id. */
  id: number;
  name: string;
  /** Set only where the French or English name differs from `name`. */
  localizedNames: Record<Locale, string> | null;
  /** 0 when unknown. */
  population: number;
}

/** Coordinates are stored as integer thousandths of a degree (about 100 m). */
export const COORDINATE_SCALE = 1000;

/**
 * The format of `cities.generated.json`: one array per column, rows by descending population.
 * Loading it allocates a few flat arrays instead of one object per city.
 */
export interface CityTable {
  ids: number[];
  names: string[];
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  /** Indexes into `areas`. */
  areaIndexes: number[];
  areas: CityArea[];
  countryNames: Record<string, Record<Locale, string>>;
  localizedNamesById: Record<string, Record<Locale, string>>;
  /** Further names that find a row: translations, local spellings and districts. */
  aliases: { rowIndex: number; name: string }[];
}
