import type { CandidateSummary } from '@onhand/core/contract/candidates';
import { useQueries, type QueryKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/query/query-client';

export type Recipient = Pick<CandidateSummary, 'id' | 'first_name'>;

function getNameKey(candidateId: string): QueryKey {
  return ['recipient-name', candidateId];
}

async function fetchName(id: string): Promise<string> {
  return (await callApi('GET /candidates/:id', { params: { id } })).first_name;
}

export function cacheRecipients(recipients: readonly Recipient[]): void {
  for (const { id, first_name } of recipients) queryClient.setQueryData(getNameKey(id), first_name);
}

/** Adds names to `candidateIds`. Only a reload, which empties the cache, requests them. */
export function useRecipients(candidateIds: readonly string[]): Recipient[] {
  const { t } = useTranslation('offers');
  const nameQueries = useQueries({
    queries: candidateIds.map((id) => ({
      queryKey: getNameKey(id),
      queryFn: () => fetchName(id),
      staleTime: 'static' as const,
    })),
  });
  return candidateIds.map((id, index) => ({
    id,
    first_name: nameQueries[index]?.data || t('unnamedCandidate'),
  }));
}
