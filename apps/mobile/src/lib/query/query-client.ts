import { DAY_MS, SECOND_MS } from '@onhand/core/durations';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the query's data on the device, for the current account. */
    queryMeta: { persist?: boolean };
  }
}

// Requests fail instead of pausing while offline, so a screen always reaches data or an error.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 30 * SECOND_MS,
      // Garbage collection also removes a query from the persisted cache.
      gcTime: DAY_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
