import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppForm } from '@/lib/form/use-app-form';
import { useCvOptions } from '@/lib/form/use-cv-options';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { useLocale } from '@/lib/i18n/locale';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { filterFormSchema, toFilterValues } from './filter-form';
import { SkillFilterField } from './skill-filter-field';
import { getSearchHref, NO_FILTERS } from './stack-search';
import { useStackSearch } from './use-stack-search';

export function FiltersScreen(): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const options = useCvOptions();
  const search = useStackSearch();
  const { form, submit, hasChanges, errorBanner } = useAppForm({
    schema: filterFormSchema,
    defaultValues: toFilterValues(search, locale),
    onSubmit(filters) {
      allowLeave();
      router.dismissTo(getSearchHref('/search', { ...search, ...NO_FILTERS, ...filters }));
    },
  });
  const { allowLeave } = useLeaveGuard(hasChanges);

  function resetFilters(): void {
    form.reset(toFilterValues(NO_FILTERS, locale), { keepDefaultValues: true });
  }

  return (
    <Screen
      title={t('filters.title')}
      backFallback={getSearchHref('/search', search)}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="soft"
            label={t('filters.reset')}
            onPress={resetFilters}
            className="grow"
          />
          <Button label={t('apply')} onPress={submit} className="grow-[3]" />
        </View>
      }
    >
      {errorBanner}
      <form.AppField name="contract_type">
        {(field) => (
          <field.CheckboxChips
            label={t('filters.contractTypes')}
            hint={t('filters.contractTypesHint')}
            options={options.contractTypes}
          />
        )}
      </form.AppField>
      <View className="gap-2">
        <form.AppField name="max_salary">
          {(field) => (
            <field.MoneyField
              label={t('filters.maxSalary')}
              placeholder={t('filters.noMaximum')}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="salary_period">
          {(field) => (
            <field.SegmentedControl
              isLabelHidden
              label={t('filters.salaryPeriod')}
              hint={t('filters.maxSalaryHint')}
              options={options.salaryPeriods}
            />
          )}
        </form.AppField>
      </View>
      <form.AppField name="min_xp">
        {(field) => (
          <field.TextField
            inputMode="numeric"
            label={t('filters.minXp')}
            placeholder={t('filters.noMinimum')}
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      <form.AppField name="skill">
        {() => <SkillFilterField activityId={search.activity_id} />}
      </form.AppField>
      <form.AppField name="weekday">
        {(field) => (
          <field.CheckboxChips
            label={t('filters.weekdays')}
            hint={t('filters.weekdaysHint')}
            options={options.weekdays}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
