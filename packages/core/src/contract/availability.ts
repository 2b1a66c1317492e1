import * as z from 'zod';
import { rejectField } from '../validation/field-errors';
import { catalogIdSchema, uuidSchema } from '../validation/primitives';
import { createQueryNumberSchema } from '../validation/query';
import { timeOfDaySchema } from '../validation/time-of-day';
import { createListSchema, type Endpoint } from './endpoint';
import { periodQuerySchema, resolvedPeriodSchema } from './period';

export const MAX_EXCEPTION_COUNT = 30;

const exceptionSchema = z
  .object({
    id: z.string(),
    kind: z
      .enum(['free', 'blocked', 'away'])
      .describe(
        'free adds hours to the slots, and blocked removes hours from both. ' +
          'away switches availability off now and on again when date begins.',
      ),
    date: z.iso.date().describe('A local date. For away, the day of return.'),
    start_time: z.string().nullable().describe('HH:mm, or null for the whole day'),
    end_time: z.string().nullable().describe('At or before start_time, it is on the next day.'),
  })
  .meta({ id: 'AvailabilityException' });
export type AvailabilityException = z.infer<typeof exceptionSchema>;

const exceptionInputSchema = exceptionSchema
  .pick({ kind: true, date: true })
  .extend({
    start_time: timeOfDaySchema.nullable().default(null),
    end_time: timeOfDaySchema.nullable().default(null),
  })
  .superRefine(({ kind, start_time, end_time }, context) => {
    if (start_time === null && end_time === null) return;
    if (kind === 'away') rejectField(context, { code: 'invalid' }, ['start_time']);
    else if (start_time === null) rejectField(context, { code: 'required' }, ['start_time']);
    else if (end_time === null) rejectField(context, { code: 'required' }, ['end_time']);
  });

const exceptionListSchema = createListSchema(exceptionSchema).extend({
  today: z.iso.date().describe("The current date in the seeker's first city"),
  current_time: z.string().describe('HH:mm in the same city'),
  is_available: z.boolean().describe('The switch, which an away exception moves'),
});
export type ExceptionList = z.infer<typeof exceptionListSchema>;

const exceptionParamsSchema = z.object({ id: uuidSchema });

export const availabilityEndpoints = {
  listExceptions: {
    method: 'GET',
    path: '/me/availability/exceptions',
    summary: "List one's dated exceptions that have not ended, earliest first",
    access: 'seeker',
    response: exceptionListSchema,
  },
  saveException: {
    method: 'PUT',
    path: '/me/availability/exceptions/:id',
    summary: 'Add or replace a dated exception, under an id made by the device',
    access: 'seeker',
    params: exceptionParamsSchema,
    body: exceptionInputSchema,
    response: exceptionListSchema,
    errors: ['list_full'],
  },
  deleteException: {
    method: 'DELETE',
    path: '/me/availability/exceptions/:id',
    summary: 'Remove a dated exception. Removing an away exception switches availability on.',
    access: 'seeker',
    params: exceptionParamsSchema,
    response: exceptionListSchema,
  },
  resolvePeriod: {
    method: 'GET',
    path: '/period',
    summary: "Convert a period between a city's local time and instants",
    access: 'public',
    query: periodQuerySchema.extend({ city_id: createQueryNumberSchema(catalogIdSchema) }),
    response: resolvedPeriodSchema,
  },
} as const satisfies Record<string, Endpoint>;
