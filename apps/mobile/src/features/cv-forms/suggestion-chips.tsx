import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/ui/chip';
import { Field } from '@/ui/field';

interface SuggestionChipsProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel?: (value: Value) => string;
  isDisabled: boolean;
  onAdd: (value: Value) => void;
}

/** Values to add with one tap. Renders nothing without any. */
export function SuggestionChips<Value extends string | number>({
  title,
  values,
  getLabel = String,
  isDisabled,
  onAdd,
}: SuggestionChipsProps<Value>): ReactNode {
  if (values.length === 0) return null;
  return (
    <Field label={title}>
      <ChipGroup label={title}>
        {values.map((value) => (
          <Chip
            key={value}
            icon={Plus}
            label={getLabel(value)}
            isDisabled={isDisabled}
            onPress={() => onAdd(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
