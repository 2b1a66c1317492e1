import { SimpleFaker } from '@faker-js/faker';
import { findCity } from '@onhand/core/catalog/cities';
import { listCitiesWithin } from '@onhand/core/catalog/geography';
import { DAY_MS, MINUTE_MS } from '@onhand/core/durations';
import { AREAS } from './content/areas';
import { COMMERCE_TRADES } from './content/commerce-trades';
import { HOSPITALITY_TRADES } from './content/hospitality-trades';
import { SERVICE_TRADES } from './content/service-trades';
import { DEMO_SEEKER } from './demo-accounts';
import type { DemoCandidate } from './demo-candidate';
import { type Area, generatePersona, type Persona } from './generate-persona';
import { generateSections } from './generate-sections';

const RANDOM_SEED = 1;
const TRADES = [...HOSPITALITY_TRADES, ...COMMERCE_TRADES, ...SERVICE_TRADES];
const SUBURB_RADIUS_KM = 20;
const SUBURB_COUNT = 8;
const MIN_IDLE_MS = 2 * MINUTE_MS;
const MAX_IDLE_MS = 5 * DAY_MS;

function getArea(cityId: number): Area {
  const center = findCity(cityId);
  if (!center) throw new Error(`No city has the id ${cityId}.`);
  const suburbs = listCitiesWithin(center, SUBURB_RADIUS_KM)
    .map(({ city }) => city)
    .filter(({ id }) => id !== cityId)
    .sort((first, second) => second.population - first.population)
    .slice(0, SUBURB_COUNT);
  return { center, suburbs };
}

function generateCandidate(
  faker: SimpleFaker,
  persona: Persona,
  index: number,
  now: Date,
): DemoCandidate {
  const hasPortrait = faker.datatype.boolean(persona.completeness + 0.1);
  return {
    email: `candidate${index + 1}@example.com`,
    locale: persona.locale,
    portrait: hasPortrait ? { gender: persona.gender, index: persona.portraitIndex } : null,
    isAvailable: faker.datatype.boolean(0.88),
    // Log-uniform, so that minutes, hours and days are all common.
    idleMs: Math.round(MIN_IDLE_MS * (MAX_IDLE_MS / MIN_IDLE_MS) ** faker.number.float()),
    sections: generateSections(faker, persona, now),
  };
}

/** Returns the same people on every call. Only the dates in their CVs follow `now`. */
export function generateCandidates(now: Date, maxCount = Infinity): DemoCandidate[] {
  const faker = new SimpleFaker({ seed: RANDOM_SEED });
  const candidates: DemoCandidate[] = [];
  for (const { cityId, candidateCount } of AREAS) {
    const area = getArea(cityId);
    for (const trade of TRADES) {
      const endIndex = candidates.length + Math.round((candidateCount * trade.sharePct) / 100);
      for (let index = candidates.length; index < Math.min(endIndex, maxCount); index++) {
        const persona = generatePersona(faker, area, trade, index);
        candidates.push(generateCandidate(faker, persona, index, now));
      }
    }
  }
  return [DEMO_SEEKER, ...candidates].slice(0, maxCount);
}
