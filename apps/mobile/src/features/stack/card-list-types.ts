import type { Card } from '@onhand/core/contract/stack';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

/** The props that FlashList and FlatList have in common. */
export interface CardListProps {
  data: Card[];
  keyExtractor: (card: Card) => string;
  renderItem: (info: { item: Card }) => ReactElement;
  contentContainerStyle: ViewStyle;
  refreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}
