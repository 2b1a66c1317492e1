import { randomUUID } from 'node:crypto';
import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import { DAY_MS, MINUTE_MS } from '@onhand/core/durations';
import fc from 'fast-check';
import { LYON, PARIS } from '../support/accounts';

export const SEEKER_COUNT = 5;
export const ACTIVITY_IDS = [1, 2];
export const CITY_IDS = [LYON, PARIS];

const contractTypes = fc.subarray(['long_term', 'freelance', 'seasonal']);
const SKILLS = ['Crêpes', ' CREPES', 'Pâte  à choux', 'pate a choux', 'Flambage', 'Table service'];
const titles = fc.array(fc.constantFrom('A', 'a', 'B', 'C', 'D', 'E', 'F'), { maxLength: 9 });
const weekdays = fc.subarray([0, 4, 6]);

const sectionBodies = {
  identity: fc.record({ first_name: fc.constantFrom('Inès', 'Malik', 'Zoé', '') }),
  activities: fc.record({ activity_ids: fc.shuffledSubarray(ACTIVITY_IDS) }),
  locations: fc.record({ city_ids: fc.shuffledSubarray(CITY_IDS) }),
  contracts: fc.record({ contract_types: contractTypes }),
  salary: fc.constantFrom(
    { salary_amount: null, salary_period: null },
    { salary_amount: 12.5, salary_period: 'hour' },
    { salary_amount: 2100, salary_period: 'month' },
    { salary_amount: 22_000, salary_period: 'year' },
  ),
  skills: fc.record({ skills: fc.subarray(SKILLS) }),
  experiences: titles.map((values) => ({
    experiences: values.map((title) => ({
      id: randomUUID(),
      title,
      employer: 'Café',
      start_month: '2024-01',
    })),
  })),
  education: titles.map((values) => ({
    education: values.map((title) => ({ id: randomUUID(), title, school: 'Lycée', year: 2020 })),
  })),
  motivation: fc.record({
    motivation: fc.constantFrom('', `${'a'.repeat(99)} `, '🙂'.repeat(99), 'é'.repeat(100)),
  }),
  slots: weekdays.map((values) => ({
    slots: values.map((weekday) => ({
      id: randomUUID(),
      weekday,
      start_time: '09:00',
      end_time: '17:00',
    })),
  })),
};

const seekerIndex = fc.nat(SEEKER_COUNT - 1);

const edit = fc.oneof(
  ...Object.entries(sectionBodies).map(([section, body]) =>
    fc.record({ seekerIndex, url: fc.constant(`/me/cv/${section}`), body }),
  ),
  {
    weight: 3,
    arbitrary: fc.record({
      seekerIndex,
      url: fc.constant('/me/availability'),
      body: fc.record({ is_available: fc.constantFrom(true, true, false) }),
    }),
  },
  fc.record({
    seekerIndex,
    url: fc.constant('/me/photo'),
    body: fc.record({ hasPhoto: fc.boolean() }),
  }),
);

/** A round's edits and retune run concurrently. No two edits share a target, so they commute. */
export const round = fc.record({
  elapsedMs: fc.constantFrom(0, MINUTE_MS, 6 * MINUTE_MS, DAY_MS),
  edits: fc.uniqueArray(edit, {
    minLength: 3,
    maxLength: 12,
    selector: ({ seekerIndex, url }) => `${seekerIndex}${url}`,
  }),
  // Excludes the streak rule: a reward that races its own retune may take either value.
  ruleChanges: fc.dictionary(
    fc.constantFrom(...XP_RULE_KEYS.filter((key) => key !== 'streak')),
    fc.constantFrom(0, 20, 35),
    { maxKeys: 2 },
  ),
  filters: fc.array(
    fc.record({
      contractTypes: fc.oneof(fc.constant([]), contractTypes),
      skills: fc.oneof(fc.constant([]), fc.subarray(SKILLS, { maxLength: 2 })),
      weekdays: fc.oneof(fc.constant([]), weekdays),
      minXp: fc.constantFrom(0, 0, 60, 140),
      maxHourlySalary: fc.constantFrom(12.25, 12.5, 14, 100),
    }),
    { minLength: 3, maxLength: 3 },
  ),
});
