import {
  availabilityEndpoints,
  type AvailabilityException,
} from '@onhand/core/contract/availability';
import { rejectField } from '@onhand/core/validation/field-errors';
import { useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { addDays, getMaxStartDate } from '@/lib/dates';
import { useAppForm } from '@/lib/form/use-app-form';
import { formatDate } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';

import { WHOLE_DAY } from './exception-presets';
import { saveException } from './exception-queries';

const KINDS = ['away', 'blocked', 'free'] as const;
const LISTED_DATE_COUNT = 12;

interface ExceptionValues extends Pick<AvailabilityException, 'kind' | 'date'> {
  isWholeDay: boolean;
  start_time: string;
  end_time: string;
}

const DEFAULT_VALUES: ExceptionValues = {
  kind: 'away',
  date: '',
  isWholeDay: true,
  start_time: '18:00',
  end_time: '00:00',
};

function hasHours({ kind, isWholeDay }: ExceptionValues): boolean {
  return kind !== 'away' && !isWholeDay;
}

function getDateRange(
  kind: ExceptionValues['kind'],
  today: string,
): { minDate: string; maxDate: string } {
  return {
    minDate: kind === 'away' ? addDays(today, 1) : today,
    maxDate: getMaxStartDate(today),
  };
}

function createFormSchema(today: string): z.ZodType<Omit<AvailabilityException, 'id'>> {
  return z
    .preprocess(
      (values: ExceptionValues) => (hasHours(values) ? values : { ...values, ...WHOLE_DAY }),
      availabilityEndpoints.saveException.body,
    )
    .superRefine(({ kind, date }, context) => {
      const { minDate, maxDate } = getDateRange(kind, today);
      if (date < minDate || date > maxDate) rejectField(context, { code: 'invalid' }, ['date']);
    });
}

interface ExceptionFormProps {
  /** The current date in the seeker's first city. */
  today: string;
  onSaved: () => void;
}

/** Tapping a listed date saves at once. A later date is entered in a field. */
export function ExceptionForm({ today, onSaved }: ExceptionFormProps): ReactNode {
  const { t } = useTranslation(['availability', 'editor', 'common']);
  const locale = useLocale();
  // One id for every attempt, so that a retry adds no duplicate.
  const [id] = useState(randomUUID);
  const [isDateFieldShown, setIsDateFieldShown] = useState(false);
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: createFormSchema(today),
    defaultValues: DEFAULT_VALUES,
    onSubmit: (exception) => saveException({ ...exception, id }).then(onSaved),
  });
  const values = useStore(form.store, (state) => state.values);
  const dateRange = getDateRange(values.kind, today);
  const listedDates = Array.from({ length: LISTED_DATE_COUNT }, (_, index) =>
    addDays(dateRange.minDate, index),
  );
  const dateLabel = t(`dateLabels.${values.kind}`);

  function submitDate(date: string): void {
    form.setFieldValue('date', date);
    submit();
  }

  const dateChips = (
    <Field label={dateLabel}>
      <ChipGroup label={dateLabel}>
        {listedDates.map((date) => (
          <Chip
            key={date}
            label={formatDate(date, locale)}
            isDisabled={isSubmitting}
            onPress={() => submitDate(date)}
          />
        ))}
        <Chip label={t('laterDate')} onPress={() => setIsDateFieldShown(true)} />
      </ChipGroup>
    </Field>
  );

  const dateField = (
    <>
      <form.AppField name="date">
        {(field) => (
          <DateField
            {...dateRange}
            label={dateLabel}
            value={field.state.value}
            onChange={field.handleChange}
            error={field.state.meta.isValid ? undefined : t('invalidDate')}
          />
        )}
      </form.AppField>
      <Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <>
      <form.AppField name="kind">
        {(field) => (
          <field.SegmentedControl
            isLabelHidden
            label={t('kind')}
            hint={t(`hints.${values.kind}`)}
            options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          />
        )}
      </form.AppField>
      {values.kind !== 'away' && (
        <form.AppField name="isWholeDay">
          {(field) => <field.Switch label={t('wholeDay')} />}
        </form.AppField>
      )}
      {hasHours(values) && (
        <FieldRow>
          {(['start', 'end'] as const).map((bound) => (
            <form.AppField key={bound} name={`${bound}_time`}>
              {(field) => <field.TimeField label={t(`editor:slots.${bound}`)} />}
            </form.AppField>
          ))}
        </FieldRow>
      )}
      {errorBanner}
      {isDateFieldShown ? dateField : dateChips}
    </>
  );
}
