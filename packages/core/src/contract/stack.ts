import * as z from 'zod';
import { CONTRACT_TYPES, CV_SECTIONS, cvContentSchema } from '../cv/content';
import { CV_LIMITS } from '../cv/limits';
import { SALARY_PERIODS } from '../cv/salary';
import { WEEKDAYS } from '../cv/slots';
import { parseSalaryAmount } from '../validation/amount';
import { rejectField } from '../validation/field-errors';
import {
  amountInputSchema,
  catalogIdSchema,
  skillLabelSchema,
  uuidSchema,
  weekdaySchema,
} from '../validation/primitives';
import { createQueryListSchema, createQueryNumberSchema } from '../validation/query';
import { MAX_POLLED_CARD_COUNT, MAX_RADIUS_KM, MAX_XP_FILTER } from './constants';
import { createListSchema, cursorSchema, type Endpoint } from './endpoint';
import { periodQuerySchema, resolvedPeriodSchema } from './period';

export { RADIUS_STEPS_KM, STACK_PAGE_SIZE } from './constants';
/** Counting filtered matches scans the stack, so the count stops here. */
export const FILTERED_TOTAL_CAP = 1000;
const MAX_OFFSET = 100_000;

const stackKeySchema = z.object({
  activity_id: createQueryNumberSchema(catalogIdSchema),
  city_id: createQueryNumberSchema(catalogIdSchema),
});

const searchFieldsSchema = stackKeySchema.extend({
  ...periodQuerySchema.shape,
  radius_km: createQueryNumberSchema(z.number().min(0).max(MAX_RADIUS_KM))
    .optional()
    .describe('0 is the city alone'),
  contract_type: createQueryListSchema(z.enum(CONTRACT_TYPES), CONTRACT_TYPES.length)
    .default([])
    .describe('Any of these'),
  skill: createQueryListSchema(skillLabelSchema, CV_LIMITS.skillCount)
    .default([])
    .describe('All of these'),
  weekday: createQueryListSchema(createQueryNumberSchema(weekdaySchema), WEEKDAYS.length)
    .default([])
    .describe('A slot starts on each of these; 0 is Monday'),
  max_salary: amountInputSchema.optional(),
  salary_period: z.enum(SALARY_PERIODS).optional().describe('Required with max_salary'),
  min_xp: createQueryNumberSchema(z.int().min(0).max(MAX_XP_FILTER)).optional(),
});

function parseMaxSalary<Fields extends z.output<typeof searchFieldsSchema>>(
  fields: Fields,
  context: z.RefinementCtx,
): Omit<Fields, 'max_salary'> & { max_salary: number | undefined } {
  const { max_salary, salary_period } = fields;
  if (max_salary === undefined) return { ...fields, max_salary };
  if (!salary_period) return rejectField(context, { code: 'required' }, ['salary_period']);
  const result = parseSalaryAmount(max_salary, salary_period);
  if (result.error) return rejectField(context, result.error, ['max_salary']);
  return { ...fields, max_salary: result.amount };
}

/** A stack query without its paging. */
const searchQuerySchema = searchFieldsSchema.transform(parseMaxSalary);
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const stackQuerySchema = searchFieldsSchema
  .extend({
    offset: createQueryNumberSchema(z.int().min(0).max(MAX_OFFSET)).optional(),
    cursor: cursorSchema.optional(),
  })
  .transform(parseMaxSalary);
export type StackQuery = z.output<typeof stackQuerySchema>;

export const cardSchema = cvContentSchema
  .pick({ first_name: true, contract_types: true, salary_amount: true, salary_period: true })
  .extend({
    id: z.string(),
    photo_url: z.string().nullable().describe('A thumbnail'),
    main_activity_id: z.int(),
    city_id: z.int().describe("With radius_km, the candidate's nearest city"),
    distance_km: z.number().optional().describe('With radius_km: between city centres, to 0.1 km'),
    xp: z.int(),
    last_active_at: z.iso.datetime(),
  })
  .meta({ id: 'Card' });
export type Card = z.infer<typeof cardSchema>;

const totalSchema = z.object({
  total: z.int(),
  is_total_capped: z
    .boolean()
    .describe('More than total match. Only a filter, a period or a radius caps the total.'),
});
export type StackTotal = z.infer<typeof totalSchema>;

const summarySchema = totalSchema.extend({
  period: resolvedPeriodSchema.optional().describe('The hours in use, if the query has a period'),
});

const stackPageSchema = createListSchema(cardSchema).extend(summarySchema.shape);
export type StackPage = z.infer<typeof stackPageSchema>;

const suggestionSchema = totalSchema.extend({
  change: z
    .enum(['radius', 'period', 'contract_type', 'skill', 'weekday', 'max_salary', 'min_xp', 'all'])
    .describe('radius widens the search. The others name what to drop; all is filters and period.'),
  radius_km: z.number().describe('The radius to search with after the change; 0 for none'),
});
export type StackSuggestion = z.infer<typeof suggestionSchema>;

const loadedCardsSchema = z.object({
  candidate_ids: z
    .array(uuidSchema)
    .max(MAX_POLLED_CARD_COUNT)
    .describe('The cards of the loaded pages, from the first page on'),
  next_cursor: cursorSchema.nullable().default(null).describe('Of the last of those pages'),
});
export type LoadedCards = z.output<typeof loadedCardsSchema>;

const stackChangesSchema = summarySchema.extend({
  removed_ids: z.array(z.string()).describe('The candidate_ids that no longer match'),
  new_count: z.int().describe('Matches that are neither in candidate_ids nor after next_cursor'),
});
export type StackChanges = z.infer<typeof stackChangesSchema>;

const payRangeQuerySchema = stackKeySchema.extend({ salary_period: z.enum(SALARY_PERIODS) });
export type PayRangeQuery = z.output<typeof payRangeQuerySchema>;

const payRangeSchema = z.object({
  low: z.number().describe('The first quartile'),
  median: z.number(),
  high: z.number().describe('The third quartile'),
});
export type PayRange = z.infer<typeof payRangeSchema>;

const rankSchema = z.object({
  activity_id: z.int(),
  city_id: z.int(),
  position: z.int(),
  xp_gap: z.int().nullable().describe('XP behind the next candidate: 0 in a tie, null at #1'),
  is_visible: z.boolean().describe('False for the rank that a hidden CV would have'),
});
export type Rank = z.infer<typeof rankSchema>;

const nextStepSchema = z.object({
  section: z.enum(CV_SECTIONS),
  points: z.int().describe('For completing the section, or for one more item in it'),
  position: z.int().nullable().describe('Afterwards, in the main stack; null without one'),
});
export type NextStep = z.infer<typeof nextStepSchema>;

export const stackEndpoints = {
  getStack: {
    method: 'GET',
    path: '/stack',
    summary: 'List available candidates by XP, then by latest use',
    access: 'public',
    query: stackQuerySchema,
    response: stackPageSchema,
  },
  listStackSuggestions: {
    method: 'GET',
    path: '/stack/suggestions',
    summary: 'List the changes to an empty search that would find someone',
    access: 'public',
    query: searchQuerySchema,
    response: createListSchema(suggestionSchema),
  },
  getStackChanges: {
    method: 'POST',
    path: '/stack/changes',
    summary: 'Compare loaded cards with the current matches. It stores nothing.',
    access: 'public',
    query: searchQuerySchema,
    body: loadedCardsSchema,
    response: stackChangesSchema,
  },
  getPayRange: {
    method: 'GET',
    path: '/stack/pay-range',
    summary: 'Get the usual pay of a stack, or null where fewer than ten people state one',
    access: 'public',
    query: payRangeQuerySchema,
    response: z.object({ range: payRangeSchema.nullable() }),
  },
  listNextSteps: {
    method: 'GET',
    path: '/me/next-steps',
    summary: 'List the effect of each missing section, most points first',
    access: 'seeker',
    response: createListSchema(nextStepSchema),
  },
  listRanks: {
    method: 'GET',
    path: '/me/ranks',
    summary: "List one's position for each activity and city",
    access: 'seeker',
    response: createListSchema(rankSchema),
  },
} as const satisfies Record<string, Endpoint>;
