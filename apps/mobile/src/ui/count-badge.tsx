import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count, hidden at zero. The enclosing control states the count in its own label. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden className="min-w-5 items-center rounded-full bg-brand px-1.5 py-0.5">
      <Text
        variant="captionStrong"
        color="on-brand"
        maxFontSizeMultiplier={1.3}
        className="web:text-[length:min(0.75rem,15px)] web:leading-[16px]"
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
