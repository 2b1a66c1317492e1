import * as z from 'zod';
import { CONTRACT_TYPES, cvContentSchema } from '../cv/content';
import { CV_LIMITS } from '../cv/limits';
import { SALARY_PERIODS } from '../cv/salary';
import { WEEKDAYS } from '../cv/slots';
import { amountInputSchema, parseSalaryAmount } from '../validation/amount';
import { rejectField } from '../validation/field-errors';
import { catalogIdSchema, skillLabelSchema, weekdaySchema } from '../validation/primitives';
import { createQueryListSchema, createQueryNumberSchema } from '../validation/query';
import { createListSchema, cursorSchema, type Endpoint } from './endpoint';

export const STACK_PAGE_SIZE = 20;
/** Counting filtered matches scans the stack, so the count stops here. */
export const FILTERED_TOTAL_CAP = 1000;
const MAX_OFFSET = 100_000;
const MAX_XP_FILTER = 1_000_000;

export const stackQuerySchema = z
  .object({
    activity_id: createQueryNumberSchema(catalogIdSchema),
    city_id: createQueryNumberSchema(catalogIdSchema),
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
    offset: createQueryNumberSchema(z.int().min(0).max(MAX_OFFSET)).optional(),
    cursor: cursorSchema.optional(),
  })
  .transform(({ max_salary, ...query }, context) => {
    if (max_salary === undefined) return { ...query, max_salary };
    if (!query.salary_period) return rejectField(context, { code: 'required' }, ['salary_period']);
    const result = parseSalaryAmount(max_salary, query.salary_period);
    if (result.error) return rejectField(context, result.error, ['max_salary']);
    return { ...query, max_salary: result.amount };
  });
export type StackQuery = z.output<typeof stackQuerySchema>;

export const cardSchema = cvContentSchema
  .pick({ first_name: true, contract_types: true, salary_amount: true, salary_period: true })
  .extend({
    id: z.string(),
    photo_url: z.string().nullable().describe('A thumbnail'),
    main_activity_id: z.int(),
    city_id: z.int(),
    xp: z.int(),
    last_active_at: z.iso.datetime(),
  })
  .meta({ id: 'Card' });
export type Card = z.infer<typeof cardSchema>;

const stackPageSchema = createListSchema(cardSchema).extend({
  total: z.int(),
  is_total_capped: z.boolean().describe('More than total match. Only filtered totals are capped.'),
});
export type StackPage = z.infer<typeof stackPageSchema>;

const rankSchema = z.object({
  activity_id: z.int(),
  city_id: z.int(),
  position: z.int(),
  xp_gap: z.int().nullable().describe('XP behind the next candidate: 0 in a tie, null at #1'),
  is_visible: z.boolean().describe('False for the rank that a hidden CV would have'),
});
export type Rank = z.infer<typeof rankSchema>;

export const stackEndpoints = {
  getStack: {
    method: 'GET',
    path: '/stack',
    summary: 'List available candidates by XP, then by latest use',
    access: 'public',
    query: stackQuerySchema,
    response: stackPageSchema,
  },
  listRanks: {
    method: 'GET',
    path: '/me/ranks',
    summary: "List one's position for each activity and city",
    access: 'seeker',
    response: createListSchema(rankSchema),
  },
} as const satisfies Record<string, Endpoint>;
