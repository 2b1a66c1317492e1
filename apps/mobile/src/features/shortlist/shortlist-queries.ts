import type { CandidateMarks, ShortlistEntry } from '@onhand/core/contract/shortlist';
import { MAX_POLLED_CARD_COUNT } from '@onhand/core/contract/constants';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { i18n } from '@/lib/i18n/i18n';
import { refreshQueries } from '@/lib/query/refresh-queries';
import { useUser } from '@/lib/session/session-store';
import { confirmAction } from '@/ui/confirm';

const SHORTLIST_KEY = 'shortlist';

export const shortlistQuery = queryOptions({
  queryKey: [SHORTLIST_KEY, 'entries'],
  queryFn: async ({ signal }) => (await callApi('GET /me/shortlist', { signal })).items,
  meta: { persist: true },
});

/** Which of `candidateIds` the recruiter has shortlisted or contacted. Undefined for anyone else. */
export function useCandidateMarks(
  candidateIds: string[],
  { isPaused }: { isPaused: boolean },
): CandidateMarks | undefined {
  const isRecruiter = useUser()?.role === 'recruiter';
  const body = { candidate_ids: candidateIds.slice(-MAX_POLLED_CARD_COUNT) };
  const { data } = useQuery({
    queryKey: [SHORTLIST_KEY, 'marks', body],
    queryFn: ({ signal }) => callApi('POST /me/candidate-marks', { body, signal }),
    enabled: !isPaused && isRecruiter && candidateIds.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  return isRecruiter ? data : undefined;
}

/** Without `note`, an existing entry keeps its own. */
export async function saveShortlistEntry(candidate_id: string, note?: string): Promise<void> {
  await callApi('PUT /me/shortlist/:candidate_id', {
    params: { candidate_id },
    body: { note },
  });
  await refreshQueries([SHORTLIST_KEY]);
}

/** Asks first when the entry has a note, which is erased with it. */
export async function removeShortlistEntry({ candidate, note }: ShortlistEntry): Promise<void> {
  const t = i18n.getFixedT(null, 'saved');
  const isConfirmed =
    note === '' ||
    (await confirmAction({
      title: t('shortlist.removeTitle', { name: candidate.first_name }),
      message: t('shortlist.removeMessage'),
      confirmLabel: t('shortlist.removeConfirm'),
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  await callApi('DELETE /me/shortlist/:candidate_id', {
    params: { candidate_id: candidate.id },
  });
  await refreshQueries([SHORTLIST_KEY]);
}
