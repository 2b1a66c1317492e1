import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** From this text scale, a time no longer fits half of a phone's width. */
const MIN_STACKED_FONT_SCALE = 1.4;

/** Puts fields side by side, or one below the other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  // Browsers report no font scale, but there a width in rem follows the text size.
  const cellClasses = isStacked ? 'w-full' : 'shrink grow basis-[7.5rem]';
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className={cellClasses}>{child}</View>
      ))}
    </View>
  );
}
