import type { OwnCv } from '@onhand/core/contract/own-cv';
import { applyEntries, type OutboxEntries } from '@onhand/core/outbox/entries';
import { useQuery } from '@tanstack/react-query';

import { useOutboxStore } from './outbox-store';
import { serverCvQuery } from './queries';

interface OwnCvState {
  /** The server's CV with unsynced sections on top. XP and visibility remain the server's. */
  cv: OwnCv | undefined;
  entries: OutboxEntries;
  error: Error | null;
}

export function useOwnCv(): OwnCvState {
  const { data: serverCv, error } = useQuery(serverCvQuery);
  const entries = useOutboxStore((state) => state.entries);
  const cv = serverCv && entries ? applyEntries(serverCv, entries) : undefined;
  return { cv, entries: entries ?? {}, error };
}
