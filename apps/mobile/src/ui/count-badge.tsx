import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count, hidden at zero. The enclosing control states the count in its own label. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden className="min-w-[18px] items-center rounded-full bg-brand px-1 py-px">
      <Text
        variant="captionStrong"
        color="on-brand"

        // The badge overlaps an icon, which does not scale either.
        maxFontSizeMultiplier={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
