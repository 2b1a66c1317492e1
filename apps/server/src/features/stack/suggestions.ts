import type { PeriodQuery } from '@onhand/core/contract/period';
import {
  RADIUS_STEPS_KM,
  type SearchQuery,
  type StackSuggestion,
} from '@onhand/core/contract/stack';
import type { Services } from '../../lib/services';
import { countMatches } from './count-matches';
import { buildFilterConditions } from './filters';
import { buildSearch } from './search';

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
    for (const radius_km of radiiKm) {
      const search = buildSearch({ ...applyChange(query, change), radius_km }, now);
      const count = await countMatches(db, search);
      if (count.total === 0) continue;
      suggestions.push({ change, radius_km, ...count });
      return;
    }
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
