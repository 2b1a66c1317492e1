import type { Card } from '@onhand/core/contract/stack';
import type { ReactElement, ReactNode, RefAttributes } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type ScrollViewProps,
} from 'react-native';

import type { CardListProps } from './card-list-types';

export type CardListRef = FlatList<Card>;

/** The visible screen, and one on either side. */
const RENDERED_SCREEN_COUNT = 3;
/** About one screen. FlatList never unmounts these. */
const INITIAL_CARD_COUNT = 6;

// Under another screen the list is hidden, so its sizes and offset read 0. FlatList would record
// them and render the wrong cards on return. The cell and the scroll view drop those events.
function CardCell({ onLayout, children }: CellRendererProps<Card>): ReactNode {
  return (
    <View
      onLayout={(event) => {
        if (event.nativeEvent.layout.height > 0) onLayout?.(event);
      }}
    >
      {children}
    </View>
  );
}

function renderScrollView({
  onLayout,
  onScroll,
  onContentSizeChange,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onLayout={(event) => {
        if (event.nativeEvent.layout.height > 0) onLayout?.(event);
      }}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
      onContentSizeChange={(width, height) => {
        if (height > 0) onContentSizeChange?.(width, height);
      }}
    />
  );
}

/** React Native Web always includes FlatList, whereas FlashList would add 19 kB to the first page. */
export function CardList(props: CardListProps & RefAttributes<CardListRef>): ReactNode {
  return (
    <FlatList
      {...props}
      CellRendererComponent={CardCell}
      renderScrollComponent={renderScrollView}
      windowSize={RENDERED_SCREEN_COUNT}
      initialNumToRender={INITIAL_CARD_COUNT}
    />
  );
}
