import { SECOND_MS } from '@onhand/core/durations';

import { cacheResponse } from '@/lib/query/cache-response';
import { queryClient } from '@/lib/query/query-client';
import { startSession } from '@/lib/session/session-store';

import { api, delayResponse } from '../support/in-memory-api';
import { advanceTime } from '../support/render-app';
import { recruiter, seeker } from '../support/users';

const queryKey = ['profile'];

test('a slow fetch does not overwrite the response to a later write', async () => {
  void queryClient.prefetchQuery({ queryKey, queryFn: () => delayResponse('old', SECOND_MS) });
  await cacheResponse(Promise.resolve('new'), () => queryKey);
  await advanceTime(SECOND_MS);
  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

test('a response is not cached after the account has changed', async () => {
  await startSession(api.createSession(recruiter));
  void cacheResponse(delayResponse('private', SECOND_MS), () => queryKey);
  await startSession(api.createSession(seeker));
  await advanceTime(SECOND_MS);
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
