import { useFocusEffect } from 'expo-router';

import { queryClient } from '@/lib/query/query-client';

import { OWN_CV_KEY } from './queries';

function refetchStaleQueries(): void {
  void queryClient.refetchQueries(
    { queryKey: [OWN_CV_KEY], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

/** A tab stays mounted, so returning to it would not otherwise refetch its stale queries. */
export function useRefreshOnFocus(): void {
  useFocusEffect(refetchStaleQueries);
}
