import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icon';
import { ListGroup, ListRow } from './list';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

interface RadioGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function RadioIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isChecked ? 'border-brand' : 'border-muted',
      )}
    >
      {isChecked && <View className="h-3 w-3 rounded-full bg-brand" />}
    </View>
  );
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          trailing={<RadioIndicator isChecked={option.value === value} />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListGroup>
  );
}
