import { stackQuerySchema } from '@onhand/core/contract/stack';
import { CV_LIMITS } from '@onhand/core/cv/limits';

import { parseSearch } from '@/features/stack/stack-search';

const EMPTY_SEARCH = { contract_type: [], skill: [], weekday: [] };

test.each([
  { activity_id: '99999' },
  { city_id: 'lyon' },
  { radius_km: '500' },
  { when: 'yesterday' },
  { date: '2027-02-30' },
  { start_time: '19:00', end_time: '23:00' },
  { max_salary: '15' },
  { max_salary: 'free', salary_period: 'hour' },
  { min_xp: '-1' },
  { skill: '\u0000' },
])('parseSearch drops %j', (params) => {
  expect(parseSearch(params)).toEqual(EMPTY_SEARCH);
});

test('parseSearch keeps the distinct valid items of a list', () => {
  expect(parseSearch({ weekday: ['0', '9', '0', '6'] }).weekday).toEqual([0, 6]);
});

test('parseSearch keeps one form of a contradictory period', () => {
  const params = { when: 'now', date: '2027-03-01', start_time: '10:00', end_time: '12:00' };

  expect(parseSearch(params)).toEqual({ ...EMPTY_SEARCH, when: 'now' });
});

test('parseSearch keeps as many skills as the server accepts', () => {
  const skill = Array.from({ length: CV_LIMITS.skillCount + 1 }, (_, index) => `Skill ${index}`);

  expect(parseSearch({ skill }).skill).toEqual(skill.slice(0, -1));
});

const NUMBERS = [-1, 0, 1, 2.5, 6, 7, 50, 51, 1e6, 1e6 + 1, 2 ** 31 - 1, 2 ** 31, NaN, Infinity];
const ROUTE_VALUES = [
  ...NUMBERS,
  ...NUMBERS.map(String),
  ...[undefined, null, true, '', ' ', ' 5 ', 'tonight', 'seasonal', '\u0000', ' Latte  art '],
  ...['2027-03-01', '2027-02-29', '2028-02-29', '2027-3-1', '12027-03-01', 'Invalid Date'],
  ...['19:00', '19h', '7:30 pm', '24:00', '25:00'],
  ...[0, 1].map((extraLength) => 'é'.repeat(CV_LIMITS.skillLength + extraLength)),
];

test.each([
  ['city_id', {}],
  ['radius_km', {}],
  ['min_xp', {}],
  ['when', {}],
  ['date', {}],
  ['start_time', { when: 'tomorrow', end_time: '23:00' }],
  ['contract_type', {}],
  ['skill', {}],
  ['weekday', {}],
] as const)("parseSearch reads %s as the contract's schema does", (fieldName, otherParams) => {
  const schema = stackQuerySchema.in.shape[fieldName];

  for (const input of ROUTE_VALUES) {
    const value = parseSearch({ ...otherParams, [fieldName]: input })[fieldName];
    // An invalid value and a criterion of 0 both read as absent.
    const expectedValue = schema.safeParse(input).data || schema.safeParse(undefined).data;
    expect({ input, value }).toEqual({ input, value: expectedValue });
  }
});
