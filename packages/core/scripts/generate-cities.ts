import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { buildCityTable } from './cities/build-city-table';
import { readGeoNames } from './cities/read-geonames';
import { selectPlaces } from './cities/select-places';

const EURO_AREA = 'AT,BE,BG,CY,DE,EE,ES,FI,FR,GR,HR,IE,IT,LT,LU,LV,MT,NL,PT,SI,SK';
const OUTPUT_DIRECTORY = new URL('../src/catalog/data/', import.meta.url);

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 code such as FR');
const optionsSchema = z.object({
  'home-country': countryCodeSchema,
  countries: z
    .string()
    .transform((codes) => codes.split(',').filter(Boolean))
    .pipe(z.array(countryCodeSchema)),
  'min-population': z.coerce.number().int().nonnegative(),
  currency: z.enum(Intl.supportedValuesOf('currency'), 'Expected an ISO 4217 code such as EUR'),
});

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function parseOptions(): z.output<typeof optionsSchema> {
  const { values } = parseArgs({
    options: {
      'home-country': { type: 'string', default: 'FR' },
      countries: { type: 'string', default: EURO_AREA },
      'min-population': { type: 'string', default: '50000' },
      currency: { type: 'string', default: 'EUR' },
    },
  });
  const result = optionsSchema.safeParse(values);
  return result.success ? result.data : exitWithError(z.prettifyError(result.error));
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), `${JSON.stringify(value)}\n`);
}

const options = parseOptions();
const homeCountry = options['home-country'];
const places = selectPlaces(readGeoNames(), {
  homeCountry,
  foreignCountries: options.countries,
  minForeignPopulation: options['min-population'],
});
const largestHomePlace =
  places.find((place) => place.country === homeCountry) ??
  exitWithError(`GeoNames has no place for --home-country ${homeCountry}`);

writeJson('cities.generated.json', buildCityTable(places));
writeJson('market.generated.json', {
  homeCountry,
  currency: options.currency,
  timeZone: largestHomePlace.timeZone,
});
console.log(`Wrote ${places.length} cities.`);
