import { randomUUID } from 'node:crypto';

import { findCity } from '@onhand/core/catalog/cities';
import { getDistanceKm } from '@onhand/core/catalog/geography';
import { candidateEndpoints, type PublicCv } from '@onhand/core/contract/candidates';
import {
  cardSchema,
  STACK_PAGE_SIZE,
  stackEndpoints,
  type SearchQuery,
} from '@onhand/core/contract/stack';
import { LYON, WAITER } from '@onhand/core/testing/catalog-ids';
import { EMPTY_CV } from '@onhand/core/testing/empty-cv';

import { ApiError } from '@/lib/api/errors';

import { api } from './in-memory-api';

export const WAITER_LYON_URL = `/search?activity_id=${WAITER}&city_id=${LYON}`;

export function createCv(fields: Partial<PublicCv> = {}): PublicCv {
  return {
    ...EMPTY_CV,
    id: randomUUID(),
    first_name: 'Inès',
    photo_url: null,
    activity_ids: [WAITER],
    city_ids: [LYON],
    xp: 40,
    is_available: true,
    last_active_at: new Date().toISOString(),
    can_call: false,
    verified_shift_count: 0,
    ...fields,
  };
}

function listCards(cvs: PublicCv[], query: SearchQuery) {
  const { activity_id, city_id, contract_type, radius_km = 0 } = query;
  const acceptsContract = (cv: PublicCv) =>
    contract_type.length === 0 || contract_type.some((type) => cv.contract_types.includes(type));
  return cvs
    .filter((cv) => cv.is_available && cv.activity_ids.includes(activity_id) && acceptsContract(cv))
    .map((cv) =>
      cardSchema.parse({
        ...cv,
        main_activity_id: cv.activity_ids[0],
        city_id: cv.city_ids[0],
        distance_km: getDistanceKm(findCity(city_id)!, findCity(cv.city_ids[0]!)!),
      }),
    )
    .filter((card) => card.distance_km! <= radius_km)
    .sort((left, right) => right.xp - left.xp);
}

/**
 * Serves the stack and CV endpoints from `cvs`, which a test may then mutate. It matches on
 * activity, first city, radius and contract type. A cursor is an offset.
 */
export function serveStack(cvs: PublicCv[]) {
  api.setHandler(stackEndpoints.getStack, ({ query }) => {
    const cards = listCards(cvs, query);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + STACK_PAGE_SIZE;
    return {
      items: cards.slice(startIndex, endIndex),
      next_cursor: endIndex < cards.length ? String(endIndex) : null,
      total: cards.length,
      is_total_capped: false,
    };
  });

  api.setHandler(stackEndpoints.getStackChanges, ({ query, body }) => {
    const ids = listCards(cvs, query).map((card) => card.id);
    const idsBeforeCursor = ids.slice(0, Number(body.next_cursor ?? ids.length));
    return {
      total: ids.length,
      is_total_capped: false,
      removed_ids: body.candidate_ids.filter((id) => !ids.includes(id)),
      new_count: idsBeforeCursor.filter((id) => !body.candidate_ids.includes(id)).length,
    };
  });

  api.setHandler(stackEndpoints.listStackSuggestions, ({ query }) => {
    const total = listCards(cvs, { ...query, radius_km: 10 }).length;
    const suggestion = { change: 'radius', radius_km: 10, total, is_total_capped: false } as const;
    return { items: total > 0 ? [suggestion] : [], next_cursor: null };
  });

  api.setHandler(candidateEndpoints.getPublicCv, ({ params }) => {
    const cv = cvs.find(({ id, is_available }) => id === params.id && is_available);
    if (!cv) throw new ApiError('not_found');
    return cv;
  });
}
