import type { PayRange, PayRangeQuery } from '@onhand/core/contract/stack';
import { fromCents, toCents, toComparableSalary } from '@onhand/core/cv/salary';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { getStackCity } from './search';
import { SORT_KEY } from './stack-order';

const MIN_SAMPLE_SIZE = 10;
const MAX_SAMPLE_SIZE = 1000;
/** Salaries outside these bounds are input errors, such as a monthly amount stated per hour. */
const MIN_PLAUSIBLE_SALARY = toComparableSalary(4, 'hour');
const MAX_PLAUSIBLE_SALARY = toComparableSalary(300, 'hour');

export async function getPayRange(db: Database, query: PayRangeQuery): Promise<PayRange | null> {
  const sample = db
    .selectFrom('stack_entries')
    .select('comparable_salary')
    .where('activity_id', '=', query.activity_id)
    .where('city_id', '=', getStackCity(query).id)
    .where('comparable_salary', '>=', MIN_PLAUSIBLE_SALARY)
    .where('comparable_salary', '<=', MAX_PLAUSIBLE_SALARY)
    .orderBy(SORT_KEY)
    .limit(MAX_SAMPLE_SIZE);
  const quartiles = await db
    .selectFrom(sample.as('sample'))
    .select([
      selectPercentile(0.25).as('low'),
      selectPercentile(0.5).as('median'),
      selectPercentile(0.75).as('high'),
    ])
    .having(sql`count(*)`, '>=', MIN_SAMPLE_SIZE)
    .executeTakeFirst();
  if (!quartiles) return null;

  const currencyUnit = toComparableSalary(1, query.salary_period);
  const toAmount = (salary: number): number => fromCents(toCents(salary / currencyUnit));
  const { low, median, high } = quartiles;
  return { low: toAmount(low), median: toAmount(median), high: toAmount(high) };
}

function selectPercentile(fraction: number): RawBuilder<number> {
  return sql`percentile_cont(${sql.lit(fraction)}) within group (order by comparable_salary)`;
}
