import { describe, expect, test } from 'vitest';
import {
  educationInputSchema,
  experienceInputSchema,
  sectionSchemas,
  slotInputSchema,
} from '../../src/cv/section-schemas';
import { toFieldErrors } from '../../src/validation/field-errors';

const id = '3f0e8c1a-7b52-4d0e-9a44-0c6f1d2b9e11';

/** Returns the parsed value of `field`, or its error code. */
function parseField(schema, input: object, field: string) {
  const result = schema.safeParse(input);
  return result.success ? result.data[field] : toFieldErrors(result.error)[field]?.code;
}

describe('identity', () => {
  test.each([
    ['  Jean   Paul ', 'Jean Paul'],
    ['Ine\u0300s', 'Inès'],
    ['\u200b', ''],
    ['🙂'.repeat(40), '🙂'.repeat(40)],
    ['a'.repeat(41), 'too_long'],
    ['a\u0000', 'invalid_characters'],
    ['a\ud83d', 'invalid_characters'],
  ])('first name %j gives %j', (first_name, expected) => {
    expect(parseField(sectionSchemas.identity, { first_name }, 'first_name')).toBe(expected);
  });

  test.each([
    ['06 12 34 56 78', '+33612345678'],
    ['06.12.34.56.78', '+33612345678'],
    ['+33 (0)6 12 34 56 78', '+33612345678'],
    ['0033 6-12-34-56-78', '+33612345678'],
    ['\u202d06\u00a012\u00a034\u00a056\u00a078\u202c', '+33612345678'],
    ['+32 470 12 34 56', '+32470123456'],
    [' ', null],
    ['0692 12 34 56', '+262692123456'],
    ['06 90 00 12 34', '+590690001234'],
    ['+33 6 96 20 12 34', '+596696201234'],
    ['05 94 10 12 34', '+594594101234'],
    ['06 12 34', 'invalid_phone'],
  ])('phone %j gives %j', (phone, expected) => {
    expect(parseField(sectionSchemas.identity, { first_name: '', phone }, 'phone')).toBe(expected);
  });
});

test.each([
  ['12,50', 'hour', 12.5],
  ['12.5', 'hour', 12.5],
  ['12€50', 'hour', 12.5],
  [19.99, 'hour', 19.99],
  ['1 800', 'month', 1800],
  ['1\u202f800,50 €', 'month', 1800.5],
  ['1800 euros', 'month', 1800],
  ['€2,100', 'month', 2100],
  ['1.800,50', 'month', 1800.5],
  ['1,000,000', 'year', 1_000_000],
  ['', 'hour', null],
  ['12,505', 'hour', 'too_many_decimals'],
  [12.505, 'hour', 'too_many_decimals'],
  ['12 50', 'hour', 'invalid_amount'],
  ['12-15', 'hour', 'invalid_amount'],
  ['0,99', 'hour', 'too_small'],
  ['1000000.01', 'year', 'too_large'],
])('salary %j per %s gives %j', (salary_amount, salary_period, expected) => {
  const input = { salary_amount, salary_period };
  expect(parseField(sectionSchemas.salary, input, 'salary_amount')).toBe(expected);
});

test('skills that differ by case, accents or spaces are stored once', () => {
  const skills = ['Pâte à choux', ' PATE  A CHOUX', 'Crêpes'];
  expect(sectionSchemas.skills.parse({ skills }).skills).toEqual(['Pâte à choux', 'Crêpes']);
});

test.each([
  ['activities', 'activity_ids', 5, 1],
  ['locations', 'city_ids', 5, 1],
  ['skills', 'skills', 20, 'Till'],
  ['slots', 'slots', 14, { id, weekday: 0, start_time: '09:00', end_time: '10:00' }],
  ['education', 'education', 10, { id, title: 'CAP', school: 'Lycée', year: 2020 }],
  ['experiences', 'experiences', 20, { id, title: 'DJ', employer: 'Bar', start_month: '2020-01' }],
])('%s refuses a list of %s longer than %i', (section, field, limit, item) => {
  const { error } = sectionSchemas[section].safeParse({ [field]: Array(limit + 1).fill(item) });
  expect(toFieldErrors(error)).toEqual({ [field]: { code: 'too_many', limit } });
});

describe('experiences', () => {
  const experience = { id, title: 'Serveur', employer: 'Café', start_month: '2024-06' };

  test.each([
    ['2025-06', '2025-06'],
    ['2025-06-01', '2025-06'],
    ['6/2025', '2025-06'],
    ['062025', '2025-06'],
    ['Août 2025', '2025-08'],
    ['sept. 2025', '2025-09'],
    ['March 2025', '2025-03'],
    ['jui 2025', 'invalid_month'],
    ['13/2025', 'invalid_month'],
    ['2025', 'invalid_month'],
    ['0000-01', 'invalid_month'],
    ['', 'required'],
  ])('start month %j gives %j', (start_month, expected) => {
    const input = { ...experience, start_month };
    expect(parseField(experienceInputSchema, input, 'start_month')).toBe(expected);
  });

  test.each([
    ['06/2024', '2024-06'],
    ['', null],
    ['05/2024', 'end_not_after_start'],
  ])('end month %j after 2024-06 gives %j', (end_month, expected) => {
    expect(parseField(experienceInputSchema, { ...experience, end_month }, 'end_month')).toBe(
      expected,
    );
  });

  test('two rows may not share an id', () => {
    const input = { experiences: [experience, { ...experience, id: id.toUpperCase() }] };
    expect(parseField(sectionSchemas.experiences, input, 'experiences.1.id')).toBe('duplicate');
  });
});

test.each([
  [2021, 2021],
  [' 2021 ', 2021],
  ['21', 'invalid_year'],
  [1e21, 'invalid_year'],
])('education year %j gives %j', (year, expected) => {
  const input = { id, title: 'CAP', school: 'Lycée', year };
  expect(parseField(educationInputSchema, input, 'year')).toBe(expected);
});

test.each([
  ['23h', false, '23:00'],
  ['22 h 30', false, '22:30'],
  ['11:30 PM', false, '23:30'],
  ['2:00', true, '02:00'],
  ['24:00', true, '00:00'],
  ['19:00', true, '19:00'],
  ['02:00', false, 'end_not_after_start'],
  ['19:00', false, 'end_not_after_start'],
  ['19:01', true, 'slot_too_long'],
  ['25:00', true, 'invalid_time'],
])(
  'a slot from 19:00 to %j with ends_next_day %s gives %j',
  (end_time, ends_next_day, expected) => {
    const input = { id, weekday: 4, start_time: '19:00', end_time, ends_next_day };
    expect(parseField(slotInputSchema, input, 'end_time')).toBe(expected);
  },
);

test.each(['\u200d', '\u3164', ' \u2800\ufe0f '])(
  'the invisible first name %j is empty',
  (text) => {
    expect(parseField(sectionSchemas.identity, { first_name: text }, 'first_name')).toBe('');
  },
);
