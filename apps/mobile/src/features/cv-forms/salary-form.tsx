import { SALARY_PERIODS, type SalaryPeriod } from '@onhand/core/cv/salary';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import type { Locale } from '@onhand/core/locale';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/lib/i18n/locale';

import type { FieldsProps, SectionForm } from './form-types';
import { PayRangeHint } from './pay-range-hint';

interface SalaryValues {
  salary_amount: string;
  salary_period: SalaryPeriod;
}

/** "12,50" or "1800": the amount as a person would type it. */
function formatAmountInput(amount: number, locale: Locale): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString(locale, { minimumFractionDigits, useGrouping: false });
}

function SalaryFields({ form, cv }: FieldsProps<SalaryValues>): ReactNode {
  const { t } = useTranslation(['editor', 'cv']);
  const locale = useLocale();
  const period = useStore(form.store, (state) => state.values.salary_period);
  const [activityId] = cv.activity_ids;
  const [cityId] = cv.city_ids;
  const options = SALARY_PERIODS.map((value) => ({ value, label: t(`cv:salaryPeriods.${value}`) }));

  return (
    <>
      <form.AppField name="salary_period">
        {(field) => (
          <field.SegmentedControl isLabelHidden label={t('salary.period')} options={options} />
        )}
      </form.AppField>
      <form.AppField name="salary_amount">
        {(field) => (
          <>
            <field.TextField
              label={t('salary.amount')}
              hint={t('salary.amountHint')}
              inputMode="decimal"
            />
            {activityId !== undefined && cityId !== undefined && (
              <PayRangeHint
                query={{ activity_id: activityId, city_id: cityId, salary_period: period }}
                onSelect={(amount) => field.handleChange(formatAmountInput(amount, locale))}
              />
            )}
          </>
        )}
      </form.AppField>
    </>
  );
}

export const salaryForm: SectionForm<'salary', SalaryValues> = {
  schema: sectionSchemas.salary,
  toValues: ({ salary_amount, salary_period }, locale) => ({
    salary_amount: salary_amount === null ? '' : formatAmountInput(salary_amount, locale),
    salary_period: salary_period ?? 'hour',
  }),
  Fields: SalaryFields,
};
