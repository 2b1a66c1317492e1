import type { SimpleFaker } from '@faker-js/faker';
import { listSuggestedSkills } from '@onhand/core/catalog/skills';
import {
  CONTRACT_TYPES,
  type ContractType,
  type SectionContents,
  type Slot,
} from '@onhand/core/cv/content';
import { CLOSING_SENTENCES, STRENGTH_SENTENCES } from './content/motivations';
import { SCHEDULES } from './content/schedules';
import { generateEducation, generateExperiences } from './generate-history';
import type { Persona } from './generate-persona';

/** Above the French minimum wage, with room for its yearly increases. */
const MIN_HOURLY_PAY = 13;
const HOURS_PER_MONTH = 152;
const MONTHLY_PAY_STEP = 50;
/** The French numbering plan reserves this range for fiction, so a call reaches nobody. */
const PHONE_PREFIX = '063998';

const CONTRACT_PROBABILITIES: Record<ContractType, number> = {
  long_term: 0.45,
  short_term: 0.65,
  freelance: 0.25,
  seasonal: 0.25,
  internship: 0.04,
};

function generateIdentity(faker: SimpleFaker, { firstName }: Persona): SectionContents['identity'] {
  const hasPhone = faker.datatype.boolean(0.85);
  return {
    first_name: firstName,
    phone: hasPhone ? `${PHONE_PREFIX}${faker.string.numeric(4)}` : null,
    allow_phone: hasPhone && faker.datatype.boolean(0.75),
  };
}

function generateContractTypes(faker: SimpleFaker): ContractType[] {
  const types = CONTRACT_TYPES.filter((type) =>
    faker.datatype.boolean(CONTRACT_PROBABILITIES[type]),
  );
  return types.length > 0 ? types : ['short_term'];
}

function generateSalary(faker: SimpleFaker, { trade }: Persona): SectionContents['salary'] {
  const hourlyPay = faker.number.float({
    min: MIN_HOURLY_PAY,
    max: trade.maxHourlyPay,
    multipleOf: 0.5,
  });
  if (faker.datatype.boolean(0.8)) return { salary_amount: hourlyPay, salary_period: 'hour' };
  const stepCount = Math.ceil((hourlyPay * HOURS_PER_MONTH) / MONTHLY_PAY_STEP);
  return { salary_amount: stepCount * MONTHLY_PAY_STEP, salary_period: 'month' };
}

function generateMotivation(faker: SimpleFaker, { trade, locale }: Persona): string {
  return [trade.openingSentences, STRENGTH_SENTENCES, CLOSING_SENTENCES]
    .map((sentences) => faker.helpers.arrayElement(sentences[locale]))
    .join(' ');
}

function generateSlots(faker: SimpleFaker, { trade }: Persona): Slot[] {
  const weekdayOff = faker.number.int(6);
  return faker.helpers.arrayElement(SCHEDULES[trade.schedule]).flatMap(({ weekdays, start, end }) =>
    weekdays
      .filter((weekday) => weekday !== weekdayOff)
      .map((weekday) => ({
        id: faker.string.uuid(),
        weekday,
        start_time: start,
        end_time: end,
        ends_next_day: end <= start,
      })),
  );
}

export function generateSections(
  faker: SimpleFaker,
  persona: Persona,
  now: Date,
): Partial<SectionContents> {
  function sampleSection<Content>(content: Content, extraProbability = 0): Content | undefined {
    return faker.datatype.boolean(persona.completeness + extraProbability) ? content : undefined;
  }

  const activityIds = persona.activities.map(({ id }) => id);
  const suggestedSkills = listSuggestedSkills(activityIds, persona.locale);
  const experiences = generateExperiences(faker, persona, now);
  return {
    identity: generateIdentity(faker, persona),
    activities: { activity_ids: activityIds },
    locations: { city_ids: persona.cities.map(({ id }) => id) },
    contracts: sampleSection({ contract_types: generateContractTypes(faker) }, 0.4),
    salary: sampleSection(generateSalary(faker, persona), 0.2),
    skills: sampleSection({
      skills: faker.helpers.arrayElements(suggestedSkills, { min: 2, max: 8 }),
    }),
    experiences: sampleSection({ experiences }),
    education: sampleSection({ education: generateEducation(faker, persona, experiences) }),
    motivation: sampleSection({ motivation: generateMotivation(faker, persona) }),
    slots: sampleSection({ slots: generateSlots(faker, persona) }, 0.2),
  };
}
