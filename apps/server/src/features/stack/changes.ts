import { hash } from 'node:crypto';
import type { LoadedCards, SearchQuery, StackChanges } from '@onhand/core/contract/stack';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import { SerializedJson } from '../../http/route';
import type { Services } from '../../lib/services';
import { countMatches } from './count-matches';
import { getCurrentResponse, type StackResponse } from './response-cache';
import { buildSearch, isInSearchArea } from './search';
import { compareToCursor } from './stack-order';

export async function getStackChanges(
  services: Services,
  query: SearchQuery,
  loadedCards: LoadedCards,
): Promise<SerializedJson> {
  const requestKey = hash('sha256', JSON.stringify([query, loadedCards]));
  const { json } = await getCurrentResponse(services, { query, requestKey }, () =>
    readChanges(services, query, loadedCards),
  );
  return json;
}

/** Matches after `next_cursor` are not counted as new, because paging will reach them. */
async function readChanges(
  { db, clock }: Services,
  query: SearchQuery,
  { candidate_ids, next_cursor }: LoadedCards,
): Promise<StackResponse> {
  const search = buildSearch(query, clock.now());
  const isLoaded = isAnyOf('candidate_id', candidate_ids);
  const isNew = sql<boolean>`${compareToCursor('<=', next_cursor)} and not ${isLoaded}`;
  // OFFSET keeps the stack's conditions out of the subquery, or the planner would scan the stack.
  const loadedEntries = db
    .selectFrom('stack_entries')
    .selectAll()
    .where(isLoaded)
    .offset(sql.lit(0));
  const loadedMatchQuery = db
    .selectFrom(loadedEntries.as('stack_entries'))
    .select('candidate_id')
    .where('activity_id', '=', search.activityId)
    .where((builder) => builder.and([isInSearchArea(search), ...search.conditions]));

  const [loadedMatches, newMatches, total] = await Promise.all([
    loadedMatchQuery.execute(),
    countMatches(db, { ...search, conditions: [...search.conditions, isNew] }),
    countMatches(db, search),
  ]);
  const matchingIds = new Set(loadedMatches.map((row) => row.candidate_id));
  const changes: StackChanges = {
    removed_ids: candidate_ids.filter((id) => !matchingIds.has(id)),
    new_count: newMatches.total,
    ...total,
    period: search.period,
  };
  return {
    json: new SerializedJson(JSON.stringify(changes)),
    total: changes.total,
    hasPeriod: Boolean(search.period),
  };
}
