import { CV_LIMITS } from '../cv/limits';
import { fromCents, type SalaryPeriod, toCents } from '../cv/salary';
import { cleanLine } from '../text/clean';
import type { FieldError } from './field-errors';

type AmountResult = { amount: number; error?: undefined } | { error: FieldError };

const CURRENCY_MARKS = /[€$£]|euros?|eur/gi;
const CURRENCY_AS_DECIMAL_POINT = /(\d) ?€ ?(\d{1,2})$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER = /^-?\d+(?:[.,]\d*)?$/;

/** Reads a salary as people type it, and checks its range and precision. */
export function parseSalaryAmount(input: number | string, period: SalaryPeriod): AmountResult {
  const amount = typeof input === 'number' ? input : parseAmountText(input, period);
  const { minSalary, maxSalary } = CV_LIMITS;
  if (amount === null) return { error: { code: 'invalid_amount' } };
  if (amount < minSalary) return { error: { code: 'too_small', limit: minSalary } };
  if (amount > maxSalary) return { error: { code: 'too_large', limit: maxSalary } };
  if (fromCents(toCents(amount)) !== amount) return { error: { code: 'too_many_decimals' } };
  return { amount };
}

function parseAmountText(input: string, period: SalaryPeriod): number | null {
  const text = cleanLine(input)
    .replace(CURRENCY_AS_DECIMAL_POINT, '$1,$2')
    .replace(CURRENCY_MARKS, '')
    .trim();
  // "1,800" fits both forms. It is 1800 a month, but no hourly rate is in the thousands.
  return period === 'hour'
    ? (parsePlainNumber(text) ?? parseGroupedNumber(text))
    : (parseGroupedNumber(text) ?? parsePlainNumber(text));
}

function parsePlainNumber(text: string): number | null {
  return PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

function parseGroupedNumber(text: string): number | null {
  const match = GROUPED_NUMBER.exec(text);
  if (!match) return null;
  const [, integerPart = '', , fractionPart = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
