import type { Card } from '@onhand/core/contract/stack';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefAttributes } from 'react';

import type { CardListProps } from './card-list-types';

export type CardListRef = FlashListRef<Card>;

export function CardList(props: CardListProps & RefAttributes<CardListRef>): ReactNode {
  // After a refresh the list must show its new first card, not follow the previous one.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
