import { deduplicateBy } from '@onhand/core/collections';
import type { Card, StackChanges } from '@onhand/core/contract/stack';
import { skipToken, useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { callApi } from '@/lib/api/call-api';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import { replaceQueryData } from '@/lib/query/cache-response';
import { queryClient } from '@/lib/query/query-client';
import { showErrorToast } from '@/ui/toast';

import { isCompleteSearch, type CompleteSearch, type StackSearch } from './stack-search';
import { useStackChanges, type LoadedPage } from './use-stack-changes';

type Cursor = string | null;
type StackData = InfiniteData<LoadedPage, Cursor>;

export interface Stack {
  cards: Card[];
  /** The live total, and how the matches differ from `cards`. Undefined until a page is loaded. */
  changes: StackChanges | undefined;
  error: Error | null;
  hasNextPage: boolean;
  /** True while `cards` come from the cache and the request that replaces them is pending. */
  isRefetching: boolean;
  isRefreshing: boolean;
  loadNextPage: () => void;
  /** Replaces every loaded page with a new first page. A failure keeps the loaded pages. */
  refreshPages: () => void;
}

function getStackKey(search: StackSearch): unknown[] {
  return ['stack', search];
}

async function fetchPage(
  search: CompleteSearch,
  cursor: Cursor,
  signal?: AbortSignal,
): Promise<LoadedPage> {
  const query = { ...search, cursor: cursor ?? undefined };
  const page = await callApi('GET /stack', { query, signal });
  return { ...page, fetchedAt: Date.now() };
}

function replacePages(search: StackSearch, firstPage: LoadedPage): void {
  const data: StackData = { pages: [firstPage], pageParams: [null] };
  replaceQueryData(getStackKey(search), data);
}

/** Makes a return to `search` cost one request instead of one for each page that was loaded. */
function discardLaterPages(search: StackSearch): void {
  const [firstPage, secondPage] =
    queryClient.getQueryData<StackData>(getStackKey(search))?.pages ?? [];
  if (firstPage && secondPage) replacePages(search, firstPage);
}

/** Loads nothing until `search` is complete. `search` must keep its identity between renders. */
export function useStack(search: StackSearch): Stack {
  const pagesQuery = useInfiniteQuery({
    queryKey: getStackKey(search),
    queryFn: isCompleteSearch(search)
      ? ({ pageParam, signal }) => fetchPage(search, pageParam, signal)
      : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next_cursor,
    staleTime: 0,
    // A refetch reorders the cards, so an open stack reports changes through polling instead.
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) =>
      state.status === 'error' && (state.data?.pages.length ?? 0) <= 1,
    meta: { persist: true },
  });
  const { error, isRefetching, isRefetchError, fetchNextPage } = pagesQuery;
  // Cached pages are no fallback for a search that the server now refuses, such as a past date.
  const data = hasErrorCode(error, 'validation_failed') ? undefined : pagesQuery.data;
  const hasNextPage = data !== undefined && pagesQuery.hasNextPage;

  useEffect(() => {
    // The offline banner already explains a `NetworkError`.
    if (data && isRefetchError && error instanceof ApiError) showErrorToast(error);
  }, [data, isRefetchError, error]);

  const refresh = useMutation({
    async mutationFn() {
      if (!isCompleteSearch(search)) return;
      replacePages(search, await fetchPage(search, null));
    },
    onError: showErrorToast,
  });
  useEffect(() => () => discardLaterPages(search), [search]);

  const changes = useStackChanges(search, data?.pages ?? [], { isPaused: isRefetching });
  // A candidate whose rank drops between two requests is in both pages.
  const cards = useMemo(
    () => deduplicateBy(data?.pages.flatMap((page) => page.items) ?? [], (card) => card.id),
    [data],
  );

  return {
    cards,
    changes,
    error,
    hasNextPage,
    isRefetching,
    isRefreshing: refresh.isPending,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refreshPages: () => refresh.mutate(),
  };
}
