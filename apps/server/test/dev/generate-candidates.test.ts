import { toComparableSalary } from '@onhand/core/cv/salary';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import { expect, test } from 'vitest';
import { generateCandidates } from '../../dev/demo/generate-candidates';
import { LYON, PARIS, WAITER } from '../support/accounts';

const now = new Date();
const candidates = generateCandidates(now);

test('every run generates the same candidates', () => {
  expect(JSON.stringify(generateCandidates(now))).toBe(JSON.stringify(candidates));
});

test('every section passes its schema', () => {
  const issues = candidates
    .flatMap(({ sections }) => Object.entries(sections))
    .filter(([, content]) => content)
    .flatMap(
      ([section, content]) => sectionSchemas[section].safeParse(content).error?.issues ?? [],
    );
  expect(issues).toEqual([]);
});

test.each([
  ['Lyon', 60, LYON],
  ['Paris', 60, PARIS],
  ['Villeurbanne', 10, VILLEURBANNE],
])('%s has at least %i available waiters', (_cityName, minCount, cityId) => {
  const waiters = candidates.filter(
    ({ isAvailable, sections }) =>
      isAvailable &&
      sections.activities?.activity_ids.includes(WAITER) &&
      sections.locations?.city_ids.includes(cityId),
  );
  expect(waiters.length).toBeGreaterThanOrEqual(minCount);
});

test('nobody asks for less than 13 euros an hour, in any period', () => {
  const salaries = candidates.flatMap(({ sections: { salary } }) =>
    salary ? toComparableSalary(salary.salary_amount, salary.salary_period) : [],
  );
  expect(Math.min(...salaries)).toBe(toComparableSalary(13, 'hour'));
});
