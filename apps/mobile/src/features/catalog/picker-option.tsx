import Check from 'lucide-react-native/icons/check';
import { createContext, memo, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export interface PickerRow {
  type: 'heading' | 'option';
  id: number;
  title: string;
  subtitle?: string;
}

/** The texts come through a context, so that a keystroke renders them without their Pressables. */
export const PickerRowsContext = createContext<readonly PickerRow[]>([]);

function OptionTexts({ index }: { index: number }): ReactNode {
  const { title, subtitle } = use(PickerRowsContext)[index] ?? {};
  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

interface PickerOptionProps {
  role: 'checkbox' | 'radio';
  index: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (index: number) => void;
}

export const PickerOption = memo(function PickerOption({
  role,
  index,
  isSelected,
  isDisabled,
  onSelect,
}: PickerOptionProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(index)}
      className="border-b border-line py-3 pr-8"
    >
      <OptionTexts index={index} />
      {isSelected && (
        <View className="absolute inset-y-0 right-0 justify-center">
          <Icon icon={Check} color="brand" />
        </View>
      )}
    </Touchable>
  );
});
