import type { SearchQuery } from '@onhand/core/contract/stack';
import { toComparableSalary } from '@onhand/core/cv/salary';
import { type Expression, sql, type SqlBool } from 'kysely';
import { hashSkill, toBitMask, toContractMask } from './entry-columns';

/** Returns one condition on `stack_entries` for each filter in use. */
export function buildFilterConditions(query: SearchQuery): Expression<SqlBool>[] {
  const conditions: Expression<SqlBool>[] = [];
  if (query.contract_type.length > 0) {
    conditions.push(sql`contract_mask & ${toContractMask(query.contract_type)} <> 0`);
  }
  if (query.weekday.length > 0) {
    const weekdayMask = toBitMask(query.weekday);
    conditions.push(sql`weekday_mask & ${weekdayMask} = ${weekdayMask}`);
  }
  // The planner would take `@>` for the cheapest test, and run it first.
  for (const label of query.skill) conditions.push(sql`${hashSkill(label)} = any(skill_hashes)`);
  if (query.max_salary && query.salary_period) {
    const maxSalary = toComparableSalary(query.max_salary, query.salary_period);
    conditions.push(sql`comparable_salary <= ${maxSalary}`);
  }
  if (query.min_xp) conditions.push(sql`negated_xp <= ${-query.min_xp}`);
  return conditions;
}
