import { listSuggestedSkills } from '@onhand/core/catalog/skills';
import { expect, test } from 'vitest';
import { encodeCursor } from '../../src/lib/cursor';
import { createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { listStackIds, STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('an English suggested skill finds a French CV', async () => {
  const [frenchLabel] = listSuggestedSkills([WAITER], 'fr');
  const [englishLabel] = listSuggestedSkills([WAITER], 'en');
  const seeker = await createVisibleSeeker(server, { skills: { skills: [frenchLabel] } });
  await createVisibleSeeker(server);
  expect(await listStackIds(server, `skill=${encodeURIComponent(englishLabel)}`)).toEqual([
    seeker.id,
  ]);
});

test.each([
  ['max_salary=1516.70&salary_period=month', 1],
  ['max_salary=1516,69&salary_period=month', 0],
  ['max_salary=18%20200&salary_period=year', 1],
  ['max_salary=18199.99&salary_period=year', 0],
])('%s matches %i candidate at 10 an hour', async (filterQuery, expectedCount) => {
  await createVisibleSeeker(server, { salary: { salary_amount: 10, salary_period: 'hour' } });
  expect(await listStackIds(server, filterQuery)).toHaveLength(expectedCount);
});

test.each([
  [`/stack?city_id=${LYON}`, 'activity_id', 'required'],
  [`/stack?activity_id=99999&city_id=${LYON}`, 'activity_id', 'unknown_id'],
  ['/stack?activity_id=1&city_id=99999999999', 'city_id', 'too_large'],
  [`${STACK_URL}&cursor=broken`, 'cursor', 'invalid'],
  [`${STACK_URL}&cursor=${encodeCursor([1e12, 0, 'x'])}`, 'cursor', 'invalid'],
  [`${STACK_URL}&offset=-1`, 'offset', 'too_small'],
  [`${STACK_URL}&min_xp=abc`, 'min_xp', 'invalid'],
  [`${STACK_URL}&skill=a%00b`, 'skill.0', 'invalid_characters'],
  [`${STACK_URL}&weekday=7`, 'weekday.0', 'too_large'],
  [`${STACK_URL}&contract_type=cdi`, 'contract_type.0', 'invalid'],
  [`${STACK_URL}&max_salary=12`, 'salary_period', 'required'],
])('%s is refused at %s as %s', async (url, field, code) => {
  const response = await server.anonymous.get(url);
  expect(response).toMatchObject({ status: 400, body: { fields: { [field]: { code } } } });
});

test('a candidate of another stack does not match through a collision in the skill index', async () => {
  // The hashes of these two skills differ by the same bits as this stack and Waiter · Lyon.
  await createVisibleSeeker(server, {
    activities: { activity_ids: [152] },
    locations: { city_ids: [2979454] },
    skills: { skills: ['Skill 27365', 'Skill 11118'] },
  });
  const { body } = await server.anonymous.get(`${STACK_URL}&skill=Skill+27365`);
  expect(body).toMatchObject({ items: [], total: 0 });
});
