import { CV_LIMITS } from '@onhand/core/cv/limits';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { summarizeHours, type RowSummary } from '@/features/own-cv/row-summaries';
import { getHoursKey, groupSlotsByHours } from '@/features/own-cv/weekly-hours';
import { useBoundField } from '@/lib/form/form-context';
import { formatWeekday } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Chip, ChipGroup } from '@/ui/chip';

import type { FieldsProps, SectionForm } from './form-types';
import { RowListField } from './row-list-field';
import {
  createHoursRow,
  hoursRowSchema,
  SLOT_PRESETS,
  slotsFormSchema,
  toSlots,
  type HoursRow,
} from './slot-rows';

interface SlotsValues {
  slots: HoursRow[];
}

function createBlankRow(): HoursRow {
  return createHoursRow({ weekdays: [], start_time: '09:00', end_time: '17:00' });
}

function isOvernight(row: HoursRow | undefined): boolean {
  const hours = hoursRowSchema.safeParse(row).data;
  return hours !== undefined && toSlots([hours]).some((slot) => slot.ends_next_day);
}

function PresetChips(): ReactNode {
  const { t } = useTranslation('editor');
  const { value: rows, onChange } = useBoundField<HoursRow[]>();
  return (
    <ChipGroup label={t('slots.presetsLabel')}>
      {SLOT_PRESETS.map((preset) => {
        const otherRows = rows.filter((row) => getHoursKey(row) !== getHoursKey(preset));
        const isSelected = otherRows.length < rows.length;
        return (
          <Chip
            key={preset.name}
            label={t(`slots.presets.${preset.name}`)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherRows : [...rows, createHoursRow(preset)])}
          />
        );
      })}
    </ChipGroup>
  );
}

function SlotsFields({ form }: FieldsProps<SlotsValues>): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const rows = useStore(form.store, (state) => state.values.slots);
  const weekdayOptions = WEEKDAYS.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, locale, 'short'),
    accessibilityLabel: formatWeekday(weekday, locale),
  }));

  function summarizeRow(row: HoursRow): RowSummary | undefined {
    const hours = hoursRowSchema.safeParse(row).data;
    return hours && summarizeHours(hours, locale);
  }

  const renderFields = (index: number): ReactNode => (
    <>
      <form.AppField name={`slots[${index}].weekdays`}>
        {(field) => <field.CheckboxChips label={t('slots.weekdays')} options={weekdayOptions} />}
      </form.AppField>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-32">
          <form.AppField name={`slots[${index}].start_time`}>
            {(field) => <field.TimeField label={t('slots.start')} />}
          </form.AppField>
        </View>
        <View className="grow basis-32">
          <form.AppField name={`slots[${index}].end_time`}>
            {(field) => (
              <field.TimeField
                label={t('slots.end')}
                hint={isOvernight(rows[index]) ? t('slots.nextDay') : undefined}
              />
            )}
          </form.AppField>
        </View>
      </View>
    </>
  );

  return (
    <form.AppField name="slots">
      {() => (
        <>
          <PresetChips />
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
  toValues: ({ slots }) => ({
    slots: groupSlotsByHours(slots).map((hours) => createHoursRow(hours, slots)),
  }),
  Fields: SlotsFields,
};
