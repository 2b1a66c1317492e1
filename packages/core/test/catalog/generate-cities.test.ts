import { describe, expect, it } from 'vitest';
import { buildCityTable } from '../../scripts/cities/build-city-table';
import { ALIASES, CORRECTIONS, MISFILED_DISTRICTS } from '../../scripts/cities/corrections';
import { LOCALIZED_NAMES } from '../../scripts/cities/localized-names';
import { readGeoNames } from '../../scripts/cities/read-geonames';
import { correctRecord, getPlaceKey, selectPlaces } from '../../scripts/cities/select-places';
import { CITY_TABLE } from '../../src/catalog/city-table';

const records = readGeoNames();

describe('city generator', () => {
  it('reproduces the bundled table whatever the input order', () => {
    const places = selectPlaces(records.toReversed(), {
      homeCountry: 'FR',
      foreignCountries: Object.keys(CITY_TABLE.countryNames),
      minForeignPopulation: 50_000,
    });
    expect(JSON.parse(JSON.stringify(buildCityTable(places)))).toEqual(CITY_TABLE);
  });

  it('selects the places of another market', () => {
    const places = selectPlaces(records, {
      homeCountry: 'CH',
      foreignCountries: ['FR'],
      minForeignPopulation: 800_000,
    });
    const foreignPlaces = places.filter(({ country }) => country !== 'CH');
    expect(foreignPlaces.map(({ name }) => name)).toEqual(['Paris', 'Marseille']);
    expect(places.map(({ name }) => name)).toContain('Zermatt');
  });

  it('has no correction, translation or alias for a place that does not exist', () => {
    const placeKeys = new Set([...records, ...records.map(correctRecord)].map(getPlaceKey));
    const tableKeys = [
      ...Object.keys({ ...CORRECTIONS, ...ALIASES, ...LOCALIZED_NAMES }),
      ...MISFILED_DISTRICTS,
    ];
    expect(tableKeys.filter((key) => !placeKeys.has(key))).toEqual([]);
  });
});
