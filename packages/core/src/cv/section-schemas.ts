import * as z from 'zod';
import { getSkillKey } from '../catalog/skills';
import { deduplicateBy } from '../collections';
import { parseSalaryAmount } from '../validation/amount';
import { rejectField } from '../validation/field-errors';
import { monthSchema, yearSchema } from '../validation/month';
import { phoneSchema } from '../validation/phone';
import {
  amountInputSchema,
  catalogIdSchema,
  skillLabelSchema,
  uuidSchema,
  weekdaySchema,
} from '../validation/primitives';
import { createTextSchema } from '../validation/text';
import { timeOfDaySchema } from '../validation/time-of-day';
import { CONTRACT_TYPES, type CvSection, type SectionContents } from './content';
import { CV_LIMITS } from './limits';
import { SALARY_PERIODS } from './salary';
import { getSlotDurationMinutes, MINUTES_PER_DAY } from './slots';

/** An emptied form field means null. */
function allowBlank<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input | null> {
  return z.preprocess(
    (value: Input | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );
}

function createIdListSchema(maxCount: number): z.ZodType<number[], number[]> {
  return z
    .array(catalogIdSchema)
    .max(maxCount)
    .transform((ids) => [...new Set(ids)]);
}

function createRowListSchema<Row extends { id: string }, Input>(
  rowSchema: z.ZodType<Row, Input>,
  maxCount: number,
): z.ZodType<Row[], Input[]> {
  return z
    .array(rowSchema)
    .max(maxCount)
    .transform((rows, context) => {
      const ids = rows.map((row) => row.id);
      const duplicateIndex = ids.findIndex((id, index) => ids.indexOf(id) !== index);
      if (duplicateIndex === -1) return rows;
      return rejectField(context, { code: 'duplicate' }, [duplicateIndex, 'id']);
    });
}

const titleSchema = createTextSchema({ minLength: 1, maxLength: CV_LIMITS.titleLength });

export const experienceInputSchema = z
  .object({
    id: uuidSchema,
    title: titleSchema,
    employer: titleSchema,
    start_month: monthSchema,
    end_month: allowBlank(monthSchema).default(null),
    description: createTextSchema({
      maxLength: CV_LIMITS.descriptionLength,
      isMultiline: true,
    }).default(''),
  })
  .superRefine((experience, context) => {
    if (experience.end_month !== null && experience.end_month < experience.start_month) {
      rejectField(context, { code: 'end_not_after_start' }, ['end_month']);
    }
  });

export const educationInputSchema = z.object({
  id: uuidSchema,
  title: titleSchema,
  school: titleSchema,
  year: yearSchema,
});

export const slotInputSchema = z
  .object({
    id: uuidSchema,
    weekday: weekdaySchema,
    start_time: timeOfDaySchema,
    end_time: timeOfDaySchema,
    ends_next_day: z.boolean().default(false),
  })
  .superRefine((slot, context) => {
    const durationMinutes = getSlotDurationMinutes(slot);
    if (durationMinutes <= 0) {
      rejectField(context, { code: 'end_not_after_start' }, ['end_time']);
    } else if (durationMinutes > MINUTES_PER_DAY) {
      rejectField(context, { code: 'slot_too_long' }, ['end_time']);
    }
  });

const salarySchema = z
  .object({
    salary_amount: allowBlank(amountInputSchema),
    salary_period: z.enum(SALARY_PERIODS).nullable().default(null),
  })
  .transform(({ salary_amount, salary_period }, context): SectionContents['salary'] => {
    if (salary_amount === null) return { salary_amount: null, salary_period: null };
    if (salary_period === null) {
      return rejectField(context, { code: 'required' }, ['salary_period']);
    }
    const result = parseSalaryAmount(salary_amount, salary_period);
    if (result.error) return rejectField(context, result.error, ['salary_amount']);
    return { salary_amount: result.amount, salary_period };
  });

/**
 * The rules of each section, for forms and server alike. Each output is also a valid input.
 * The server checks that catalogue ids exist, so that forms need not load the cities.
 */
export const sectionSchemas = {
  identity: z.object({
    first_name: createTextSchema({ maxLength: CV_LIMITS.firstNameLength }),
    phone: allowBlank(phoneSchema).default(null),
    allow_phone: z.boolean().default(false),
  }),
  activities: z.object({ activity_ids: createIdListSchema(CV_LIMITS.activityCount) }),
  locations: z.object({ city_ids: createIdListSchema(CV_LIMITS.cityCount) }),
  contracts: z.object({
    contract_types: z
      .array(z.enum(CONTRACT_TYPES))
      .max(CONTRACT_TYPES.length)
      .transform((chosenTypes) => CONTRACT_TYPES.filter((type) => chosenTypes.includes(type))),
  }),
  salary: salarySchema,
  skills: z.object({
    skills: z
      .array(skillLabelSchema)
      .max(CV_LIMITS.skillCount)
      .transform((labels) => deduplicateBy(labels, getSkillKey)),
  }),
  experiences: z.object({
    experiences: createRowListSchema(experienceInputSchema, CV_LIMITS.experienceCount),
  }),
  education: z.object({
    education: createRowListSchema(educationInputSchema, CV_LIMITS.educationCount),
  }),
  motivation: z.object({
    motivation: createTextSchema({ maxLength: CV_LIMITS.motivationLength, isMultiline: true }),
  }),
  slots: z.object({ slots: createRowListSchema(slotInputSchema, CV_LIMITS.slotCount) }),
} satisfies { [Section in CvSection]: z.ZodType<SectionContents[Section]> };
