import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getHoursKey } from '@/features/own-cv/weekly-hours';
import { Chip, ChipGroup } from '@/ui/chip';

import { createHoursRow, SLOT_PRESETS, type HoursRow } from './slot-rows';

interface SlotPresetChipsProps {
  rows: HoursRow[];
  onChange: (rows: HoursRow[]) => void;
}

export function SlotPresetChips({ rows, onChange }: SlotPresetChipsProps): ReactNode {
  const { t } = useTranslation('editor');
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
