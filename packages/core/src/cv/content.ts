import * as z from 'zod';
import { CONTRACT_TYPES, CV_SECTIONS } from './constants';
import { SALARY_PERIODS } from './salary';

export { CONTRACT_TYPES, CV_SECTIONS };
export type CvSection = (typeof CV_SECTIONS)[number];
export type ContractType = (typeof CONTRACT_TYPES)[number];

const experienceSchema = z.object({
  id: z.string(),
  title: z.string(),
  employer: z.string(),
  start_month: z.string().describe('YYYY-MM'),
  end_month: z.string().nullable().describe('YYYY-MM, or null for a current job'),
  description: z.string(),
});
export type Experience = z.infer<typeof experienceSchema>;

const educationSchema = z.object({
  id: z.string(),
  title: z.string(),
  school: z.string(),
  year: z.int(),
});
export type Education = z.infer<typeof educationSchema>;

const slotSchema = z.object({
  id: z.string(),
  weekday: z.int().describe('0 is Monday'),
  start_time: z.string().describe('HH:mm, local to the city'),
  end_time: z.string(),
  ends_next_day: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

/** The ten sections in canonical form. `section-schemas.ts` converts typed input to it. */
export const cvContentSchema = z.object({
  first_name: z.string(),
  phone: z.string().nullable().describe('E.164'),
  allow_phone: z.boolean(),
  activity_ids: z.array(z.int()).describe('The first is the main activity.'),
  city_ids: z.array(z.int()),
  contract_types: z.array(z.enum(CONTRACT_TYPES)),
  salary_amount: z.number().nullable().describe('Gross, in currency units'),
  salary_period: z.enum(SALARY_PERIODS).nullable(),
  skills: z.array(z.string()),
  experiences: z.array(experienceSchema),
  education: z.array(educationSchema),
  motivation: z.string(),
  slots: z.array(slotSchema),
});
export type CvContent = z.infer<typeof cvContentSchema>;

const SECTION_FIELDS = {
  identity: ['first_name', 'phone', 'allow_phone'],
  activities: ['activity_ids'],
  locations: ['city_ids'],
  contracts: ['contract_types'],
  salary: ['salary_amount', 'salary_period'],
  skills: ['skills'],
  experiences: ['experiences'],
  education: ['education'],
  motivation: ['motivation'],
  slots: ['slots'],
} as const satisfies Record<CvSection, readonly (keyof CvContent)[]>;

export type SectionContents = {
  [Section in CvSection]: Pick<CvContent, (typeof SECTION_FIELDS)[Section][number]>;
};

export function pickSection<Section extends CvSection>(
  cv: CvContent,
  section: Section,
): SectionContents[Section] {
  const entries = SECTION_FIELDS[section].map((field) => [field, cv[field]]);
  return Object.fromEntries(entries) as SectionContents[Section];
}
