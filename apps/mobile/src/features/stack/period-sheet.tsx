import { EVENING_HOURS, PERIOD_LIMITS, type ResolvedPeriod } from '@onhand/core/contract/period';
import { timeOfDaySchema } from '@onhand/core/validation/time-of-day';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { NO_PERIOD, type StackPeriod } from './stack-search';
import { changeSearch } from './use-stack-search';

const TIME_FIELD_NAMES = ['start_time', 'end_time'] as const;

interface PeriodFormProps {
  period: StackPeriod;
  /** `period` in the city's time. Without it, dates come from the device's clock. */
  resolvedPeriod?: ResolvedPeriod;
  onClose: () => void;
}

function addDays(date: string | undefined, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

function PeriodForm({ period, resolvedPeriod, onClose }: PeriodFormProps): ReactNode {
  const { t } = useTranslation('stack');
  const today = addDays(resolvedPeriod?.today, 0);
  const tomorrow = addDays(today, 1);
  // Hours that start on `maxDate` may end on the next day, which must be within the horizon.
  const maxDate = addDays(today, PERIOD_LIMITS.horizonDays - 2);
  const {
    date = period.when === 'tomorrow' ? tomorrow : today,
    start_time = EVENING_HOURS.start_time,
    end_time = EVENING_HOURS.end_time,
  } = resolvedPeriod ?? period;

  function applyPeriod(newPeriod: StackPeriod): void {
    changeSearch({ ...NO_PERIOD, ...newPeriod });
    onClose();
  }

  const { form, submit, errorBanner } = useAppForm({
    schema: z.object({
      date: z.iso.date().refine((value) => value >= today && value <= maxDate),
      start_time: timeOfDaySchema,
      end_time: timeOfDaySchema,
    }),
    defaultValues: { date, start_time, end_time },
    onSubmit: (values) =>
      applyPeriod(
        values.date === tomorrow ? { ...values, date: undefined, when: 'tomorrow' } : values,
      ),
  });

  return (
    <>
      <form.AppField name="date">
        {({ state, handleChange }) => (
          <DateField
            label={t('period.date')}
            minDate={today}
            maxDate={maxDate}
            value={state.value}
            error={state.meta.isValid ? undefined : t('period.dateError')}
            onChange={handleChange}
          />
        )}
      </form.AppField>
      <View className="flex-row gap-3">
        {TIME_FIELD_NAMES.map((name) => (
          <View key={name} className="flex-1">
            <form.AppField name={name}>
              {({ state, handleChange }) => (
                <TimeField
                  label={t(`period.${name}`)}
                  value={state.value}
                  error={state.meta.isValid ? undefined : t('period.timeError')}
                  onChange={handleChange}
                />
              )}
            </form.AppField>
          </View>
        ))}
      </View>
      <Text variant="small" color="muted">
        {t('period.hint')}
      </Text>
      {errorBanner}
      <View className="gap-1">
        <Button label={t('apply')} onPress={submit} />
        <Button variant="ghost" label={t('period.anyTime')} onPress={() => applyPeriod({})} />
      </View>
    </>
  );
}

export function PeriodSheet({
  isOpen,
  ...formProps
}: PeriodFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('stack');
  return (
    <Sheet title={t('period.title')} isOpen={isOpen} onClose={formProps.onClose}>
      <PeriodForm {...formProps} />
    </Sheet>
  );
}
