import type { Block } from '@onhand/core/contract/block';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { refreshQueries } from '@/lib/query/refresh-queries';

import { chatKeys } from '../chat-queries';

export function useBlocks(): UseQueryResult<Block[]> {
  return useQuery({
    queryKey: chatKeys.blocks,
    queryFn: async ({ signal }) => (await callApi('GET /me/blocks', { signal })).items,
  });
}

// A block also changes CVs and calls, so both functions refresh more than the chat's queries.

export async function blockUser(userId: string): Promise<void> {
  await callApi('PUT /me/blocks/:user_id', { params: { user_id: userId } });
  void refreshQueries();
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi('DELETE /me/blocks/:user_id', { params: { user_id: userId } });
  await refreshQueries();
}
