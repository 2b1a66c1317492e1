import { findActivity } from '@onhand/core/catalog/activities';
import { findCity } from '@onhand/core/catalog/cities';
import type { DraftExperience } from '@onhand/core/contract/cv-document';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import * as z from 'zod';
import { ApiError } from '../../../lib/api-error';
import type { CvFields } from '../stages/build-draft';
import { pickFirstName } from '../stages/find-first-name';
import { findPeriod, getFinalYear, type Period, UNKNOWN_PERIOD } from '../vocabulary/periods';

/** Every field of JSON Resume is optional, and one of the wrong type counts as absent. */
const textSchema = z.string().trim().catch('');

function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

const datesSchema = z.object({ startDate: textSchema, endDate: textSchema });

const jobSchema = datesSchema.extend({
  position: textSchema,
  name: textSchema,
  /** The employer before version 1 of the format. */
  company: textSchema,
  organization: textSchema,
  summary: textSchema,
  highlights: createLenientListSchema(z.string()),
});

const basicsSchema = z.object({
  name: textSchema,
  givenName: textSchema,
  label: textSchema,
  phone: textSchema,
  summary: textSchema,
  location: z
    .object({ city: textSchema, postalCode: textSchema, countryCode: textSchema })
    .catch({ city: '', postalCode: '', countryCode: '' }),
});

const resumeSchema = z.object({
  basics: basicsSchema.catch(() => basicsSchema.parse({})),
  work: createLenientListSchema(jobSchema),
  volunteer: createLenientListSchema(jobSchema),
  education: createLenientListSchema(
    datesSchema.extend({ institution: textSchema, studyType: textSchema, area: textSchema }),
  ),
  skills: createLenientListSchema(
    z.object({ name: textSchema, keywords: createLenientListSchema(z.string()) }),
  ),
  certificates: createLenientListSchema(z.object({ name: textSchema })),
  languages: createLenientListSchema(z.object({ language: textSchema })),
});

/** The product's own exports add the choices that JSON Resume has no field for. */
const extensionSchema = z.object({
  meta: z.object({
    onhand: z
      .object({
        ...sectionSchemas.activities.shape,
        ...sectionSchemas.locations.shape,
        ...sectionSchemas.contracts.shape,
      })
      .refine(
        ({ activity_ids, city_ids }) =>
          activity_ids.every(findActivity) && city_ids.every(findCity),
      ),
  }),
});

/** An editor that does not know `givenName` leaves it stale when `name` changes. */
function readFirstName({ name, givenName }: z.infer<typeof basicsSchema>): string {
  return givenName && name.includes(givenName) ? givenName : pickFirstName(name);
}

function readPeriod({ startDate, endDate }: z.infer<typeof datesSchema>): Period {
  return findPeriod(`${startDate || endDate} – ${endDate || 'present'}`)?.period ?? UNKNOWN_PERIOD;
}

function readJob(job: z.infer<typeof jobSchema>): DraftExperience {
  return {
    title: job.position,
    employer: job.name || job.company || job.organization,
    ...readPeriod(job),
    description: [job.summary, ...job.highlights.map((highlight) => `• ${highlight}`)].join('\n'),
  };
}

export function readJsonResume(text: string): CvFields {
  const json = JSON.parse(text) as object;
  const hasResumeKey = Object.keys(resumeSchema.shape).some((key) => key in json);
  if (!hasResumeKey) throw new ApiError('unsupported_document');

  const { basics, ...resume } = resumeSchema.parse(json);
  const { postalCode, city, countryCode } = basics.location;
  return {
    firstName: readFirstName(basics),
    statedChoices: extensionSchema.safeParse(json).data?.meta.onhand,
    phoneTexts: [basics.phone],
    headerTexts: [basics.label, `${postalCode} ${city}, ${countryCode}`],
    motivation: basics.summary,
    experiences: [...resume.work, ...resume.volunteer].map(readJob),
    education: resume.education.map((entry) => ({
      title: [entry.studyType, entry.area].filter(Boolean).join(', '),
      school: entry.institution,
      year: getFinalYear(readPeriod(entry)),
    })),
    skills: [
      ...resume.skills.flatMap((skill) => [skill.name, ...skill.keywords]),
      ...resume.certificates.map((certificate) => certificate.name),
      ...resume.languages.map((entry) => entry.language),
    ],
  };
}
