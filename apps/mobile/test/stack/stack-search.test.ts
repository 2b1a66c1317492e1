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
