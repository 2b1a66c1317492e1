import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { QueryPlaceholder } from './query-placeholder';

/** A `QueryPlaceholder` for a screen that leaves the padding to its list. */
export function ListPlaceholder(props: ComponentProps<typeof QueryPlaceholder>): ReactNode {
  return (
    <View className="flex-1 px-4">
      <QueryPlaceholder {...props} />
    </View>
  );
}
