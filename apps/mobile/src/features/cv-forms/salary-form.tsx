import type { SalaryPeriod } from '@onhand/core/cv/salary';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCvOptions } from '@/lib/form/use-cv-options';
import { formatAmountInput } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';

import type { FieldsProps, SectionForm } from './form-types';
import { PayRangeHint } from './pay-range-hint';

interface SalaryValues {
  salary_amount: string;
  salary_period: SalaryPeriod;
}

function SalaryFields({ form, cv }: FieldsProps<SalaryValues>): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const period = useStore(form.store, (state) => state.values.salary_period);
  const [activityId] = cv.activity_ids;
  const [cityId] = cv.city_ids;
  const options = useCvOptions().salaryPeriods;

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
            <field.MoneyField label={t('salary.amount')} hint={t('salary.amountHint')} />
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
    salary_amount: formatAmountInput(salary_amount, locale),
    salary_period: salary_period ?? 'hour',
  }),
  Fields: SalaryFields,
};
