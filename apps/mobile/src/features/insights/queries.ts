import { queryOptions } from '@tanstack/react-query';

import { OWN_CV_KEY } from '@/features/own-cv/queries';
import { callApi } from '@/lib/api/call-api';

export const cvPreviewQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'preview'],
  queryFn: ({ signal }) => callApi('GET /me/cv/preview', { signal }),
  meta: { persist: true },
});

export const cvViewsQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'views'],
  async queryFn({ signal }) {
    const { items: days } = await callApi('GET /me/cv/views', { signal });
    return { days, totalCount: days.reduce((total, day) => total + day.view_count, 0) };
  },
  meta: { persist: true },
});

export const phoneRevealsQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'phone-reveals'],
  queryFn: async ({ signal }) => (await callApi('GET /me/phone-reveals', { signal })).items,
  meta: { persist: true },
});

export const heldXpQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'held-xp'],
  queryFn: async ({ signal }) => (await callApi('GET /me/xp', { signal })).items,
  meta: { persist: true },
});
