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
  if (query.skill.length > 0) {
    conditions.push(sql`skill_hashes @> ${query.skill.map(hashSkill)}`);
  }
  if (query.max_salary && query.salary_period) {
    const maxSalary = toComparableSalary(query.max_salary, query.salary_period);
    conditions.push(sql`comparable_salary <= ${maxSalary}`);
  }
  if (query.min_xp) conditions.push(sql`negated_xp <= ${-query.min_xp}`);
  return conditions;
}
