import {
  formatHours,
  formatMonth,
  formatSalary,
  formatTimeAgo,
  formatWeekday,
} from '@/lib/i18n/format';

test.each([
  [14.5, 'hour', 'en', '€14.50/h'],
  [13, 'hour', 'en', '€13/h'],
  [2100, 'month', 'en', '€2,100/month'],
  [14.5, 'hour', 'fr', '14,50\u00a0€/h'],
  [25000, 'year', 'fr', '25\u202f000\u00a0€/an'],
] as const)('formatSalary(%d, %s, %s) is %s', (amount, period, locale, expected) => {
  expect(formatSalary(amount, period, locale)).toBe(expected);
});

test.each([
  ['2026-06-10T12:00:30Z', 'en', 'just now'],
  ['2026-06-10T11:55:10Z', 'en', '4 min ago'],
  ['2026-06-10T09:30:00Z', 'en', '2 h ago'],
  ['2026-06-09T11:00:00Z', 'fr', 'il y a 1\u00a0j'],
] as const)('formatTimeAgo(%s, %s) is %s', (instant, locale, expected) => {
  expect(formatTimeAgo(instant, locale, new Date('2026-06-10T12:00:00Z'))).toBe(expected);
});

test.each([
  ['en', 'Aug 2025'],
  ['fr', 'août 2025'],
] as const)('formatMonth in %s is %s', (locale, expected) => {
  expect(formatMonth('2025-08', locale)).toBe(expected);
});

test.each([
  [0, 'en', 'long', 'Monday'],
  [6, 'fr', 'narrow', 'Di'],
] as const)('formatWeekday(%d, %s, %s) is %s', (weekday, locale, width, expected) => {
  expect(formatWeekday(weekday, locale, width)).toBe(expected);
});

test.each([
  ['18:00', '00:00', '18:00 – 00:00'],
  ['19:00', '02:00', '19:00 – 02:00 next day'],
  ['00:00', '00:00', '00:00 – 00:00 next day'],
])('formatHours words %s to %s as "%s"', (start_time, end_time, expectedText) => {
  expect(formatHours({ start_time, end_time }, 'en')).toBe(expectedText);
});
