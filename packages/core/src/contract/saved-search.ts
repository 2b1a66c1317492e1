import * as z from 'zod';
import { CONTRACT_TYPES } from '../cv/content';
import { SALARY_PERIODS } from '../cv/salary';
import { uuidSchema } from '../validation/primitives';
import { createListSchema, type Endpoint } from './endpoint';
import { periodQuerySchema } from './period';
import { cardSchema, stackEndpoints } from './stack';

export const SAVED_SEARCH_LIMITS = {
  searchCount: 20,
  savesPerHour: 100,
  matchesPerAlert: 10,
} as const;

/** The parameters of `GET /stack` after parsing, which are valid input for it again. */
const storedQuerySchema = periodQuerySchema.extend({
  activity_id: z.int(),
  city_id: z.int(),
  radius_km: z.number().optional(),
  start_time: z.string().optional(),
  end_time: z.string().optional(),
  contract_type: z.array(z.enum(CONTRACT_TYPES)),
  skill: z.array(z.string()),
  weekday: z.array(z.int()),
  max_salary: z.number().optional(),
  salary_period: z.enum(SALARY_PERIODS).optional(),
  min_xp: z.int().optional(),
});

const savedSearchSchema = z
  .object({
    id: z.string(),
    query: storedQuerySchema,
    alerted_at: z.iso.datetime().nullable().describe('The time of the latest alert'),
    new_matches: z.array(cardSchema).describe('The people of that alert who are still available'),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'SavedSearch' });
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchEndpoints = {
  listSavedSearches: {
    method: 'GET',
    path: '/me/saved-searches',
    summary: "List all of one's saved searches, newest first",
    access: 'recruiter',
    response: createListSchema(savedSearchSchema),
  },
  saveSearch: {
    method: 'POST',
    path: '/me/saved-searches',
    summary:
      'Save the parameters of GET /stack for alerts, or return the same search saved earlier. ' +
      'when stays relative, and a search with a fixed period ends with that period.',
    access: 'recruiter',
    body: stackEndpoints.listStackSuggestions.query,
    response: savedSearchSchema,
    errors: ['list_full', 'rate_limited'],
  },
  deleteSavedSearch: {
    method: 'DELETE',
    path: '/me/saved-searches/:id',
    summary: 'Remove a saved search, which stops its alerts',
    access: 'recruiter',
    params: z.object({ id: uuidSchema }),
  },
} as const satisfies Record<string, Endpoint>;
