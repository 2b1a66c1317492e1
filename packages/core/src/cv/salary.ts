export const SALARY_PERIODS = ['hour', 'month', 'year'] as const;
export type SalaryPeriod = (typeof SALARY_PERIODS)[number];

const HOURS_PER_100_MONTHS = 15_167;
const HOURS_PER_YEAR = 1820;

/** How often each period fits in 15,167 × 1,820 hours, a duration that all three divide. */
const PERIOD_COUNTS: Record<SalaryPeriod, number> = {
  hour: HOURS_PER_100_MONTHS * HOURS_PER_YEAR,
  month: 100 * HOURS_PER_YEAR,
  year: HOURS_PER_100_MONTHS,
};

export function toCents(amount: number): number {
  return Math.round(amount * 100);
}

export function fromCents(cents: number): number {
  return cents / 100;
}

/** Returns an integer that orders salaries of any period exactly, with no rounding. */
export function toComparableSalary(amount: number, period: SalaryPeriod): number {
  return toCents(amount) * PERIOD_COUNTS[period];
}
