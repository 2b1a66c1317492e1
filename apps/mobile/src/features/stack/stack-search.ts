import { findActivity } from '@onhand/core/catalog/activities';
import { MAX_RADIUS_KM, MAX_XP_FILTER, RELATIVE_PERIODS } from '@onhand/core/contract/constants';
import type { SearchQuery } from '@onhand/core/contract/stack';
import { CONTRACT_TYPES } from '@onhand/core/cv/constants';
import { CV_LIMITS, MAX_CATALOG_ID } from '@onhand/core/cv/limits';
import { SALARY_PERIODS } from '@onhand/core/cv/salary';
import { WEEKDAYS } from '@onhand/core/cv/slots';

import {
  parseDate,
  parseInteger,
  parseList,
  parseNumber,
  parseOption,
  parseSalary,
  parseSkill,
  parseTime,
} from './route-values';

export type StackFilters = Pick<
  SearchQuery,
  'contract_type' | 'skill' | 'weekday' | 'max_salary' | 'salary_period' | 'min_xp'
>;
export type StackPeriod = Pick<SearchQuery, 'when' | 'date' | 'start_time' | 'end_time'>;

/** A search, possibly without its activity or city. Addresses use the same names as the API. */
export type StackSearch = StackFilters &
  StackPeriod &
  Partial<Pick<SearchQuery, 'activity_id' | 'city_id' | 'radius_km'>>;
export type CompleteSearch = StackSearch & Pick<SearchQuery, 'activity_id' | 'city_id'>;

type RouteParams = Record<string, unknown>;

export const NO_FILTERS: StackFilters = {
  contract_type: [],
  skill: [],
  weekday: [],
  max_salary: undefined,
  salary_period: undefined,
  min_xp: undefined,
};

export const NO_PERIOD: StackPeriod = {
  when: undefined,
  date: undefined,
  start_time: undefined,
  end_time: undefined,
};

function parsePeriod(params: RouteParams): StackPeriod {
  const when = parseOption(params.when, RELATIVE_PERIODS);
  const date = when ? undefined : parseDate(params.date);
  const start_time = parseTime(params.start_time);
  const end_time = parseTime(params.end_time);
  const acceptsHours = when === 'tomorrow' || date !== undefined;
  if (acceptsHours && start_time && end_time) return { when, date, start_time, end_time };
  return { ...NO_PERIOD, when, date };
}

function parseFilters(params: RouteParams): StackFilters {
  const salaryPeriod = parseOption(params.salary_period, SALARY_PERIODS);
  const maxSalary = salaryPeriod && parseSalary(params.max_salary, salaryPeriod);
  return {
    contract_type: parseList(params.contract_type, (item) => parseOption(item, CONTRACT_TYPES)),
    skill: parseList(params.skill, parseSkill).slice(0, CV_LIMITS.skillCount),
    weekday: parseList(params.weekday, (item) => parseInteger(item, WEEKDAYS.length - 1)),
    max_salary: maxSalary,
    salary_period: maxSalary === undefined ? undefined : salaryPeriod,
    min_xp: parseInteger(params.min_xp, MAX_XP_FILTER) || undefined,
  };
}

/** Reads route parameters, which any link can set, and drops the invalid ones. */
export function parseSearch(params: RouteParams): StackSearch {
  const activityId = parseInteger(params.activity_id, MAX_CATALOG_ID);
  return {
    activity_id: activityId ? findActivity(activityId)?.id : undefined,
    city_id: parseInteger(params.city_id, MAX_CATALOG_ID) || undefined,
    radius_km: parseNumber(params.radius_km, MAX_RADIUS_KM) || undefined,
    ...parsePeriod(params),
    ...parseFilters(params),
  };
}

/** Builds the address as text, because an object href joins a list with commas. */
export function getSearchHref(pathname: '/search' | '/filters', search: StackSearch): string {
  const entries = Object.entries(search).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, String(item)]),
  );
  return `${pathname}?${new URLSearchParams(entries).toString()}`;
}

export function isCompleteSearch(search: StackSearch): search is CompleteSearch {
  return search.activity_id !== undefined && search.city_id !== undefined;
}

export function countFilters(filters: StackFilters): number {
  const { contract_type, skill, weekday, max_salary, min_xp } = filters;
  return [contract_type.length, skill.length, weekday.length, max_salary, min_xp].filter(Boolean)
    .length;
}
