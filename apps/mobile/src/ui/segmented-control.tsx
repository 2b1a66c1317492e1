import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among two to four short options. Longer ones belong in a `RadioGroup`. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border border-line bg-surface p-0.5"
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            className={clsx(
              'grow items-center justify-center rounded-[12px] px-3 py-2',
              isChecked ? 'bg-ink' : 'bg-surface',
            )}
          >
            <Text variant="smallStrong" color={isChecked ? 'surface' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
