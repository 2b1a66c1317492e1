// Each parser returns undefined for an invalid value. The contract's schemas would add Zod to the
// first web page, so a test checks that both accept the same values.
import { CV_LIMITS } from '@onhand/core/cv/limits';
import type { SalaryPeriod } from '@onhand/core/cv/salary';
import { parseSalaryAmount } from '@onhand/core/validation/amount';
import { parseText } from '@onhand/core/validation/parse-text';
import { parseTimeOfDay } from '@onhand/core/validation/parse-time-of-day';
import dayjs from 'dayjs';

import { DATE_TEMPLATE } from '@/lib/dates';

export function parseNumber(input: unknown, maxValue: number): number | undefined {
  const value = typeof input === 'string' && input.trim() !== '' ? Number(input) : input;
  return typeof value === 'number' && value >= 0 && value <= maxValue ? value : undefined;
}

export function parseInteger(input: unknown, maxValue: number): number | undefined {
  const value = parseNumber(input, maxValue);
  return Number.isInteger(value) ? value : undefined;
}

export function parseOption<Option>(
  input: unknown,
  options: readonly Option[],
): Option | undefined {
  return options.find((option) => option === input);
}

export function parseDate(input: unknown): string | undefined {
  if (typeof input !== 'string' || !/^\d{4}-/.test(input)) return undefined;
  return dayjs(input).format(DATE_TEMPLATE) === input ? input : undefined;
}

export function parseTime(input: unknown): string | undefined {
  return typeof input === 'string' ? (parseTimeOfDay(input) ?? undefined) : undefined;
}

export function parseSkill(input: unknown): string | undefined {
  if (typeof input !== 'string') return undefined;
  const result = parseText(input, { minLength: 1, maxLength: CV_LIMITS.skillLength });
  return result.error ? undefined : result.text;
}

export function parseSalary(input: unknown, period: SalaryPeriod): number | undefined {
  if (typeof input !== 'string' && typeof input !== 'number') return undefined;
  const result = parseSalaryAmount(input, period);
  return result.error ? undefined : result.amount;
}

/** Keeps the distinct valid items of a repeatable parameter. */
export function parseList<Item>(
  input: unknown,
  parseItem: (item: unknown) => Item | undefined,
): Item[] {
  const items = [input].flat().map(parseItem);
  return [...new Set(items)].filter((item) => item !== undefined);
}
