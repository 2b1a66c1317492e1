import { getDistanceKm } from '@onhand/core/catalog/geography';
import type { PeriodQuery } from '@onhand/core/contract/period';
import {
  RADIUS_STEPS_KM,
  type SearchQuery,
  type StackSuggestion,
} from '@onhand/core/contract/stack';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Services } from '../../lib/services';
import { countMatches } from './count-matches';
import { buildFilterConditions } from './filters';
import { sampleEntriesByCity } from './sample-matches';
import { buildSearch, getRequestedCity } from './search';

type Change = StackSuggestion['change'];

const NO_PERIOD: Record<keyof PeriodQuery, undefined> = {
  when: undefined,
  date: undefined,
  start_time: undefined,
  end_time: undefined,
  free_from: undefined,
  free_to: undefined,
};
const NO_FILTERS = {
  contract_type: [],
  skill: [],
  weekday: [],
  max_salary: undefined,
  min_xp: undefined,
} satisfies Partial<SearchQuery>;
const FILTER_NAMES = Object.keys(NO_FILTERS) as (keyof typeof NO_FILTERS)[];

/** Lists the changes that find someone. `all` is left out where it would repeat a single change. */
export async function listSuggestions(
  { db, clock }: Services,
  query: SearchQuery,
): Promise<StackSuggestion[]> {
  const now = clock.now();
  const radiusKm = query.radius_km ?? 0;
  const widerRadiiKm = RADIUS_STEPS_KM.filter((stepKm) => stepKm > radiusKm);
  const suggestions: StackSuggestion[] = [];

  /** Adds `change` with the first of `radiiKm` that has a match, if any has. */
  async function addSuggestion(change: Change, radiiKm: number[]): Promise<void> {
    const changedQuery = applyChange(query, change);
    const radius_km =
      radiiKm.length > 1 ? await findSmallestRadiusKm(db, changedQuery, radiiKm, now) : radiiKm[0];
    if (radius_km === undefined) return;
    const count = await countMatches(db, buildSearch({ ...changedQuery, radius_km }, now));
    if (count.total > 0) suggestions.push({ change, radius_km, ...count });
  }

  // The counts run in sequence, so that one request never holds several pool connections.
  const criteria = listCriteriaInUse(query, now);
  await addSuggestion('radius', widerRadiiKm);
  for (const criterion of criteria) await addSuggestion(criterion, [radiusKm]);
  if (criteria.length > 1 || (criteria.length === 1 && suggestions.length === 0)) {
    await addSuggestion('all', [radiusKm, ...widerRadiiKm]);
  }
  return suggestions;
}

/** Looks for the nearest match, so that no city is read again for each radius. */
async function findSmallestRadiusKm(
  db: Database,
  query: SearchQuery,
  radiiKm: number[],
  now: Date,
): Promise<number | undefined> {
  const search = buildSearch({ ...query, radius_km: Math.max(...radiiKm) }, now);
  const nearestEntry = sql<{ city_id: number }>`${sampleEntriesByCity(search, 1)} limit 1`;
  const [nearestMatch] = (await nearestEntry.execute(db)).rows;
  if (!nearestMatch) return undefined;
  const distanceKm = getDistanceKm(search.center, getRequestedCity(nearestMatch.city_id));
  return radiiKm.find((radiusKm) => radiusKm >= distanceKm);
}

function listCriteriaInUse(query: SearchQuery, now: Date): Change[] {
  const filterNames = FILTER_NAMES.filter(
    (name) => buildFilterConditions({ ...query, ...NO_FILTERS, [name]: query[name] }).length > 0,
  );
  return buildSearch(query, now).period ? ['period', ...filterNames] : filterNames;
}

function applyChange(query: SearchQuery, change: Change): SearchQuery {
  if (change === 'radius') return query;
  if (change === 'period') return { ...query, ...NO_PERIOD };
  if (change === 'all') return { ...query, ...NO_PERIOD, ...NO_FILTERS };
  return { ...query, [change]: NO_FILTERS[change] };
}
