import { MAX_POLLED_CARD_COUNT, STACK_PAGE_SIZE } from '@onhand/core/contract/constants';
import type { LoadedCards, StackChanges, StackPage } from '@onhand/core/contract/stack';
import { SECOND_MS } from '@onhand/core/durations';
import { skipToken, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { useIsOnline } from '@/lib/connectivity';

import { isCompleteSearch, type StackSearch } from './stack-search';
import { useDeferredIsFocused } from './use-deferred-is-focused';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export interface LoadedPage extends StackPage {
  /** Milliseconds since the epoch, on the device's clock. */
  fetchedAt: number;
}

function describeLoadedCards(pages: readonly LoadedPage[]): LoadedCards {
  const polledPages = pages.slice(0, MAX_POLLED_CARD_COUNT / STACK_PAGE_SIZE);
  return {
    candidate_ids: polledPages.flatMap((page) => page.items.map((card) => card.id)),
    next_cursor: polledPages.at(-1)?.next_cursor ?? null,
  };
}

function toInitialChanges({ total, is_total_capped, period }: LoadedPage): StackChanges {
  return { total, is_total_capped, period, removed_ids: [], new_count: 0 };
}

/** Polls how the current matches differ from `pages`, while the screen is visible. */
export function useStackChanges(
  search: StackSearch,
  pages: readonly LoadedPage[],
  { isPaused }: { isPaused: boolean },
): StackChanges | undefined {
  const isFocused = useDeferredIsFocused();
  const isOnline = useIsOnline();
  const [firstPage] = pages;

  const { data } = useQuery({
    // A new first page resets the changes, and a further page keeps them.
    queryKey: ['stack-changes', search, firstPage?.fetchedAt],
    queryFn: isCompleteSearch(search)
      ? ({ signal }) =>
          callApi('POST /stack/changes', {
            query: search,
            body: describeLoadedCards(pages),
            signal,
          })
      : skipToken,
    enabled: firstPage !== undefined && isFocused && isOnline && !isPaused,
    initialData: firstPage && toInitialChanges(firstPage),
    initialDataUpdatedAt: firstPage?.fetchedAt,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return data;
}
