import type { Card } from '@onhand/core/contract/stack';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { FLOATING_BUTTON_INSET } from '@/features/offers/selection-bar';
import { useCandidateMarks } from '@/features/shortlist/shortlist-queries';
import { ErrorBanner } from '@/ui/error-banner';

import { CandidateCard } from './candidate-card';
import { CardList, type CardListRef } from './card-list';
import { CardSkeletons } from './card-skeletons';
import { NewProfilesPill } from './new-profiles-pill';
import { StackPlaceholder } from './stack-placeholder';
import type { CompleteSearch } from './stack-search';
import { StackSummary } from './stack-summary';
import { useDeferredIsFocused } from './use-deferred-is-focused';
import type { Stack } from './use-stack';

interface StackListProps {
  search: CompleteSearch;
  stack: Stack;
  highlightedId: string | undefined;
  onPressCard: (card: Card) => void;
}

function NextPageFooter({ stack }: { stack: Stack }): ReactNode {
  if (!stack.hasNextPage) return null;
  return (
    <View className="pb-4">
      {stack.error ? (
        <ErrorBanner error={stack.error} onRetry={stack.loadNextPage} />
      ) : (
        <CardSkeletons count={1} />
      )}
    </View>
  );
}

export function StackList({
  search,
  stack,
  highlightedId,
  onPressCard,
}: StackListProps): ReactNode {
  const listRef = useRef<CardListRef>(null);
  useScrollToTop(listRef);
  const removedIds = new Set(stack.changes?.removed_ids);
  const candidateIds = stack.cards.map((card) => card.id);
  const marks = useCandidateMarks(candidateIds, { isPaused: !useDeferredIsFocused() });
  const contactedIds = new Set(marks?.contacted_ids);
  const shortlistedIds = new Set(marks?.shortlisted_ids);

  function showNewProfiles(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    stack.refreshPages();
  }

  return (
    <View className="flex-1">
      <CardList
        ref={listRef}
        data={stack.cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item: card }) => (
          <View className="pb-3">
            <CandidateCard
              card={card}
              isAvailable={!removedIds.has(card.id)}
              isHighlighted={card.id === highlightedId}
              isContacted={contactedIds.has(card.id)}
              isShortlisted={shortlistedIds.has(card.id)}
              onPress={onPressCard}
            />
          </View>
        )}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_INSET }}
        refreshing={stack.isRefreshing}
        onRefresh={stack.refreshPages}
        onEndReached={stack.loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={<StackSummary search={search} stack={stack} />}
        ListEmptyComponent={<StackPlaceholder search={search} stack={stack} />}
        ListFooterComponent={<NextPageFooter stack={stack} />}
      />
      <NewProfilesPill count={stack.changes?.new_count ?? 0} onPress={showNewProfiles} />
    </View>
  );
}
