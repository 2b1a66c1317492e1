import * as z from 'zod';
import { timeOfDaySchema } from '../validation/time-of-day';
import { RELATIVE_PERIODS } from './constants';

export { EVENING_HOURS, PERIOD_LIMITS } from './constants';
export const NOW_DURATION_HOURS = 2;

const instantSchema = z.iso.datetime({ offset: true });

/** One of three forms: `when`, `date`, or `free_from` with `free_to`. */
export const periodQuerySchema = z.object({
  when: z
    .enum(RELATIVE_PERIODS)
    .optional()
    .describe(
      'now: the next two hours. tonight: the rest of 19:00 to 23:00, then the same as now.',
    ),
  date: z.iso.date().optional().describe('Local to the city'),
  start_time: timeOfDaySchema
    .optional()
    .describe('With date or when=tomorrow. Without both times, the hours are 19:00 to 23:00.'),
  end_time: timeOfDaySchema.optional().describe('At or before start_time, it is on the next day.'),
  free_from: instantSchema.optional(),
  free_to: instantSchema.optional(),
});
export type PeriodQuery = z.output<typeof periodQuerySchema>;

export const resolvedPeriodSchema = z
  .object({
    starts_at: z.iso.datetime(),
    ends_at: z.iso.datetime(),
    date: z.iso.date().describe('The local date of starts_at'),
    start_time: z.string().describe('HH:mm, local to the city'),
    end_date: z.iso.date(),
    end_time: z.string(),
    today: z.iso.date().describe("The city's current date"),
  })
  .meta({ id: 'ResolvedPeriod' });
export type ResolvedPeriod = z.infer<typeof resolvedPeriodSchema>;
