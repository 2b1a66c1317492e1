import type { ReactNode } from 'react';

import { useBoundField } from '@/lib/form/form-context';
import { Chip, ChipGroup } from '@/ui/chip';
import { Field } from '@/ui/field';

interface ChipSelectFieldProps<Value> {
  label: string;
  hint: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
}

/** Several choices among `options`, bound to the enclosing `form.AppField`. */
export function ChipSelectField<Value extends string | number>({
  label,
  hint,
  options,
}: ChipSelectFieldProps<Value>): ReactNode {
  const { value: selectedValues, error, onChange } = useBoundField<Value[]>();

  function toggleValue(value: Value): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label}>
        {options.map(({ value, ...labels }) => (
          <Chip
            key={value}
            {...labels}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
