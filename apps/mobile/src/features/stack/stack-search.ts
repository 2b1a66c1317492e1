import { findActivity } from '@onhand/core/catalog/activities';
import { stackQuerySchema, type SearchQuery } from '@onhand/core/contract/stack';
import { parseSalaryAmount } from '@onhand/core/validation/amount';
import type * as z from 'zod';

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

export const SEARCH_FIELD_SCHEMAS = stackQuerySchema.in.shape;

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

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown): Value | undefined {
  return schema.safeParse(input).data;
}

/** Keeps the distinct valid items of a repeatable parameter. */
function parseList<Item>(listSchema: z.ZodType<Item[]>, input: unknown): Item[] {
  const items = [input].flat().flatMap((item) => parseValue(listSchema, item) ?? []);
  return parseValue(listSchema, [...new Set(items)]) ?? [];
}

function parsePeriod(params: RouteParams): StackPeriod {
  const when = parseValue(SEARCH_FIELD_SCHEMAS.when, params.when);
  const date = when ? undefined : parseValue(SEARCH_FIELD_SCHEMAS.date, params.date);
  const start_time = parseValue(SEARCH_FIELD_SCHEMAS.start_time, params.start_time);
  const end_time = parseValue(SEARCH_FIELD_SCHEMAS.end_time, params.end_time);
  const acceptsHours = when === 'tomorrow' || date !== undefined;
  if (acceptsHours && start_time && end_time) return { when, date, start_time, end_time };
  return { ...NO_PERIOD, when, date };
}

function parseFilters(params: RouteParams): StackFilters {
  const amount = parseValue(SEARCH_FIELD_SCHEMAS.max_salary, params.max_salary);
  const period = parseValue(SEARCH_FIELD_SCHEMAS.salary_period, params.salary_period);
  const salary = amount && period ? parseSalaryAmount(amount, period) : undefined;
  const hasSalary = salary !== undefined && !salary.error;
  return {
    contract_type: parseList(SEARCH_FIELD_SCHEMAS.contract_type, params.contract_type),
    skill: parseList(SEARCH_FIELD_SCHEMAS.skill, params.skill),
    weekday: parseList(SEARCH_FIELD_SCHEMAS.weekday, params.weekday),
    max_salary: hasSalary ? salary.amount : undefined,
    salary_period: hasSalary ? period : undefined,
    min_xp: parseValue(SEARCH_FIELD_SCHEMAS.min_xp, params.min_xp) || undefined,
  };
}

/** Reads route parameters, which any link can set, and drops the invalid ones. */
export function parseSearch(params: RouteParams): StackSearch {
  const activityId = parseValue(SEARCH_FIELD_SCHEMAS.activity_id, params.activity_id);
  return {
    activity_id: activityId && findActivity(activityId)?.id,
    city_id: parseValue(SEARCH_FIELD_SCHEMAS.city_id, params.city_id),
    radius_km: parseValue(SEARCH_FIELD_SCHEMAS.radius_km, params.radius_km) || undefined,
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
