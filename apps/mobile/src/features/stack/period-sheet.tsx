import { EVENING_HOURS } from '@onhand/core/contract/constants';
import type { ResolvedPeriod } from '@onhand/core/contract/period';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, getDeviceDate, getMaxStartDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { FieldRow } from '@/ui/field-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { parseDate } from './route-values';
import { NO_PERIOD, type StackPeriod } from './stack-search';
import { changeSearch } from './use-stack-search';

const TIME_FIELD_NAMES = ['start_time', 'end_time'] as const;

interface PeriodFormProps {
  period: StackPeriod;
  /** `period` in the city's time. Without it, dates come from the device's clock. */
  resolvedPeriod?: ResolvedPeriod;
  onClose: () => void;
}

function PeriodForm({ period, resolvedPeriod, onClose }: PeriodFormProps): ReactNode {
  const { t } = useTranslation('stack');
  const today = resolvedPeriod?.today ?? getDeviceDate();
  const tomorrow = addDays(today, 1);
  const maxDate = getMaxStartDate(today);
  const {
    date = period.when === 'tomorrow' ? tomorrow : today,
    start_time = EVENING_HOURS.start_time,
    end_time = EVENING_HOURS.end_time,
  } = resolvedPeriod ?? period;
  // `useAppForm` would add TanStack Form to the first web page.
  const [values, setValues] = useState({ date, start_time, end_time });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDateValid =
    parseDate(values.date) !== undefined && values.date >= today && values.date <= maxDate;

  function applyPeriod(newPeriod: StackPeriod): void {
    changeSearch({ ...NO_PERIOD, ...newPeriod });
    onClose();
  }

  function submitValues(): void {
    setIsSubmitted(true);
    if (!isDateValid || TIME_FIELD_NAMES.some((name) => values[name] === '')) return;
    applyPeriod(
      values.date === tomorrow ? { ...values, date: undefined, when: 'tomorrow' } : values,
    );
  }

  return (
    <>
      <DateField
        label={t('period.date')}
        minDate={today}
        maxDate={maxDate}
        value={values.date}
        error={isSubmitted && !isDateValid ? t('period.dateError') : undefined}
        onChange={(newDate) => setValues({ ...values, date: newDate })}
      />
      <FieldRow>
        {TIME_FIELD_NAMES.map((name) => (
          <TimeField
            key={name}
            label={t(`period.${name}`)}
            value={values[name]}
            error={isSubmitted && values[name] === '' ? t('period.timeError') : undefined}
            onChange={(time) => setValues({ ...values, [name]: time })}
          />
        ))}
      </FieldRow>
      <Text variant="small" color="muted">
        {t('period.hint')}
      </Text>
      <View className="gap-1">
        <Button label={t('apply')} onPress={submitValues} />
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
