import { findActivity } from '@onhand/core/catalog/activities';
import { type City, findCity } from '@onhand/core/catalog/cities';
import { getSkillKey } from '@onhand/core/catalog/skills';
import type { ResolvedPeriod } from '@onhand/core/contract/period';
import type { SearchQuery } from '@onhand/core/contract/stack';
import { type Expression, sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import { createFieldError } from '../../lib/api-error';
import { describePeriod, resolvePeriod, trimElapsedMinutes } from '../periods/resolve-period';
import { hashSkill } from './entry-columns';
import { buildFilterConditions } from './filters';
import { buildFreeHoursCondition } from './free-hours';
import { findNearbyCities, type NearbyCities } from './nearby-cities';

/** The stacks that a query reads. */
export interface SearchArea extends NearbyCities {
  activityId: number;
  center: City;
  hasRadius: boolean;
}

/** A validated query, in terms of `stack_entries`. */
export interface Search extends SearchArea {
  /** One for each filter in use, and one for the period. */
  conditions: Expression<SqlBool>[];
  /** The required skills that are not suggested for the activity. Also among `conditions`. */
  uncommonSkillHashes: number[];
  period: ResolvedPeriod | undefined;
}

export function getSearchArea(query: SearchQuery): SearchArea {
  const center = getStackCity(query);
  return {
    activityId: query.activity_id,
    center,
    hasRadius: Boolean(query.radius_km),
    ...findNearbyCities(center, query.radius_km),
  };
}

export function buildSearch(query: SearchQuery, now: Date): Search {
  const area = getSearchArea(query);
  const { center } = area;
  const requestedPeriod = resolvePeriod(query, center.timeZone, now);
  const period = requestedPeriod && trimElapsedMinutes(requestedPeriod, now);
  const conditions = buildFilterConditions(query);
  if (period) conditions.push(buildFreeHoursCondition(period, center.timeZone));

  return {
    ...area,
    conditions,
    uncommonSkillHashes: listUncommonSkills(query).map(hashSkill),
    period: period ? describePeriod(period, center.timeZone, now) : undefined,
  };
}

function listUncommonSkills({ activity_id, skill }: SearchQuery): string[] {
  const suggestedKeys = new Set<string>(findActivity(activity_id)?.skillIds);
  return skill.filter((label) => !suggestedKeys.has(getSkillKey(label)));
}

/** Validates both ids of a stack. */
export function getStackCity(query: Pick<SearchQuery, 'activity_id' | 'city_id'>): City {
  if (!findActivity(query.activity_id)) throw createFieldError('activity_id', 'unknown_id');
  return getRequestedCity(query.city_id);
}

export function getRequestedCity(cityId: number): City {
  const city = findCity(cityId);
  if (!city) throw createFieldError('city_id', 'unknown_id');
  return city;
}

export function isInSearchArea(search: Search): Expression<SqlBool> {
  // Only an equality lets PostgreSQL read the index in stack order.
  return search.hasRadius ? isAnyOf('city_id', search.cityIds) : sql`city_id = ${search.center.id}`;
}
