import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from './use-is-text-large';

/** Puts fields side by side, or one below the other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const cellClasses = useIsTextLarge() ? 'w-full' : 'shrink grow basis-32';
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className={cellClasses}>{child}</View>
      ))}
    </View>
  );
}
