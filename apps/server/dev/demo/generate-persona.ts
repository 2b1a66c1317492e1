import type { SimpleFaker } from '@faker-js/faker';
import type { Activity } from '@onhand/core/catalog/activities';
import type { City } from '@onhand/core/catalog/cities';
import type { Locale } from '@onhand/core/locale';
import { FIRST_NAMES } from './content/first-names';
import { getActivityByName, type Trade } from './content/trade';
import type { Gender } from './demo-candidate';

const PORTRAITS_PER_GENDER = 100;

export interface Area {
  center: City;
  suburbs: City[];
}

/** The traits that keep the sections of one CV consistent with each other. */
export interface Persona {
  firstName: string;
  gender: Gender;
  portraitIndex: number;
  locale: Locale;
  trade: Trade;
  activities: Activity[];
  cities: City[];
  /** The probability that an optional section is filled in. */
  completeness: number;
}

function chooseActivities(faker: SimpleFaker, trade: Trade): Activity[] {
  const weightedNames = trade.activityNames.map((value, index) => ({
    value,
    weight: 1 / (index + 1),
  }));
  const names = faker.helpers.multiple(() => faker.helpers.weightedArrayElement(weightedNames), {
    count: { min: 2, max: 4 },
  });
  return [...new Set(names)].map(getActivityByName);
}

function chooseCities(faker: SimpleFaker, { center, suburbs }: Area): City[] {
  const suburb = faker.helpers.weightedArrayElement(
    suburbs.map((city) => ({ value: city, weight: city.population })),
  );
  return faker.helpers.weightedArrayElement([
    { value: [center], weight: 55 },
    { value: [center, suburb], weight: 15 },
    { value: [suburb, center], weight: 10 },
    { value: [suburb], weight: 20 },
  ]);
}

/** Names and portraits rotate with `index`, so they rarely repeat within one stack. */
export function generatePersona(
  faker: SimpleFaker,
  area: Area,
  trade: Trade,
  index: number,
): Persona {
  const gender = index % 2 === 0 ? 'feminine' : 'masculine';
  const indexInGender = Math.floor(index / 2);
  const firstNames = FIRST_NAMES[gender];
  return {
    firstName: firstNames[indexInGender % firstNames.length] ?? '',
    gender,
    // Portrait 0 is the demo seeker's.
    portraitIndex: 1 + (indexInGender % PORTRAITS_PER_GENDER),
    locale: faker.datatype.boolean(0.1) ? 'en' : 'fr',
    trade,
    activities: chooseActivities(faker, trade),
    cities: chooseCities(faker, area),
    completeness: faker.number.float({ min: 0.25, max: 1 }),
  };
}
