import { stackQuerySchema } from '@onhand/core/contract/stack';
import { SALARY_PERIODS, type SalaryPeriod } from '@onhand/core/cv/salary';
import type { Locale } from '@onhand/core/locale';
import { parseSalaryAmount } from '@onhand/core/validation/amount';
import { rejectField } from '@onhand/core/validation/field-errors';
import * as z from 'zod';

import { appendSkill } from '@/lib/form/append-skill';
import { formatAmountInput } from '@/lib/i18n/format';

import type { StackFilters } from './stack-search';

const SEARCH_FIELD_SCHEMAS = stackQuerySchema.in.shape;

export interface SkillInput {
  labels: string[];
  /** Text that is typed but not yet added. */
  draft: string;
}

interface FilterValues extends Pick<StackFilters, 'contract_type' | 'weekday'> {
  skill: SkillInput;
  max_salary: string;
  salary_period: SalaryPeriod;
  min_xp: string;
}

export function toFilterValues(filters: StackFilters, locale: Locale): FilterValues {
  return {
    contract_type: filters.contract_type,
    weekday: filters.weekday,
    skill: { labels: filters.skill, draft: '' },
    max_salary: formatAmountInput(filters.max_salary, locale),
    salary_period: filters.salary_period ?? 'hour',
    min_xp: filters.min_xp?.toString() ?? '',
  };
}

const minXpSchema = z.preprocess((text: string, context) => {
  const digits = text.replace(/\s|xp/gi, '');
  if (!/^\d*$/.test(digits)) return rejectField(context, { code: 'invalid' });
  return Number(digits) || undefined;
}, SEARCH_FIELD_SCHEMAS.min_xp);

export const filterFormSchema = z
  .object({
    contract_type: SEARCH_FIELD_SCHEMAS.contract_type,
    weekday: SEARCH_FIELD_SCHEMAS.weekday,
    skill: z.preprocess(
      ({ labels, draft }: SkillInput) => appendSkill(labels, draft),
      SEARCH_FIELD_SCHEMAS.skill,
    ),
    max_salary: z.string().trim(),
    salary_period: z.enum(SALARY_PERIODS),
    min_xp: minXpSchema,
  })
  .transform(({ max_salary, salary_period, ...filters }, context): StackFilters => {
    if (max_salary === '') return { ...filters, max_salary: undefined };
    const salary = parseSalaryAmount(max_salary, salary_period);
    if (salary.error) return rejectField(context, salary.error, ['max_salary']);
    return { ...filters, max_salary: salary.amount, salary_period };
  });
