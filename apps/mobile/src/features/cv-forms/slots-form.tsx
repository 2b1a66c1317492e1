import { CV_LIMITS } from '@onhand/core/cv/limits';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeHours, type RowSummary } from '@/features/own-cv/row-summaries';
import { useCvOptions } from '@/lib/form/use-cv-options';
import { useLocale } from '@/lib/i18n/locale';
import { FieldRow } from '@/ui/field-row';

import type { FieldsProps, SectionForm } from './form-types';
import { RowListField } from './row-list-field';
import { SlotPresetChips } from './slot-preset-chips';
import {
  createBlankRow,
  hoursRowSchema,
  slotsFormSchema,
  toHoursRows,
  toSlots,
  type HoursRow,
} from './slot-rows';

interface SlotsValues {
  slots: HoursRow[];
}

function isOvernight(row: HoursRow | undefined): boolean {
  const hours = hoursRowSchema.safeParse(row).data;
  return hours !== undefined && toSlots([hours]).some((slot) => slot.ends_next_day);
}

function SlotsFields({ form }: FieldsProps<SlotsValues>): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const rows = useStore(form.store, (state) => state.values.slots);
  const weekdayOptions = useCvOptions().weekdays;

  function summarizeRow(row: HoursRow): RowSummary | undefined {
    const hours = hoursRowSchema.safeParse(row).data;
    return hours && summarizeHours(hours, locale);
  }

  const renderFields = (index: number): ReactNode => (
    <>
      <form.AppField name={`slots[${index}].weekdays`}>
        {(field) => <field.CheckboxChips label={t('slots.weekdays')} options={weekdayOptions} />}
      </form.AppField>
      <FieldRow>
        <form.AppField name={`slots[${index}].start_time`}>
          {(field) => <field.TimeField label={t('slots.start')} />}
        </form.AppField>
        <form.AppField name={`slots[${index}].end_time`}>
          {(field) => (
            <field.TimeField
              label={t('slots.end')}
              hint={isOvernight(rows[index]) ? t('slots.nextDay') : undefined}
            />
          )}
        </form.AppField>
      </FieldRow>
    </>
  );

  return (
    <form.AppField name="slots">
      {(field) => (
        <>
          <SlotPresetChips rows={rows} onChange={field.handleChange} />
          <RowListField
            section="slots"
            limit={CV_LIMITS.slotCount}
            hint={t('slots.count', { slotCount: toSlots(rows).length, limit: CV_LIMITS.slotCount })}
            createRow={createBlankRow}
            summarizeRow={summarizeRow}
            renderFields={renderFields}
          />
        </>
      )}
    </form.AppField>
  );
}

export const slotsForm: SectionForm<'slots', SlotsValues> = {
  schema: slotsFormSchema,
  toValues: ({ slots }) => ({ slots: toHoursRows(slots) }),
  Fields: SlotsFields,
};
