import * as z from 'zod';
import { cvContentSchema } from '../cv/content';
import { LOCALES } from '../locale';
import type { Endpoint } from './endpoint';

const draftExperienceSchema = z.object({
  title: z.string(),
  employer: z.string(),
  start_month: z.string().nullable().describe('YYYY-MM, or null when the document gives no date'),
  end_month: z.string().nullable().describe('YYYY-MM, or null for a current or undated job'),
  has_approximate_dates: z
    .boolean()
    .describe('The document gives only years or seasons, so the months are their first and last.'),
  description: z.string(),
});
export type DraftExperience = z.infer<typeof draftExperienceSchema>;

const draftEducationSchema = z.object({
  title: z.string(),
  school: z.string(),
  year: z.int().nullable(),
});
export type DraftEducation = z.infer<typeof draftEducationSchema>;

/** The extracted fields, within `CV_LIMITS`. Unknown ones are empty or null; rows have no id. */
const cvDraftSchema = cvContentSchema
  .pick({
    first_name: true,
    phone: true,
    activity_ids: true,
    city_ids: true,
    contract_types: true,
    skills: true,
    motivation: true,
  })
  .extend({
    experiences: z.array(draftExperienceSchema),
    education: z.array(draftEducationSchema),
  })
  .meta({ id: 'CvDraft' });
export type CvDraft = z.infer<typeof cvDraftSchema>;

const exportQuerySchema = z.object({
  locale: z.enum(LOCALES).optional().describe("Defaults to the user's language"),
});

export const cvDocumentEndpoints = {
  importCv: {
    method: 'POST',
    path: '/me/cv/import',
    summary: 'Read a PDF, DOCX, text or JSON Resume file into a draft; nothing is saved',
    access: 'seeker',
    upload: { maxBytes: 10 * 1024 * 1024 },
    response: cvDraftSchema,
    errors: [
      'unsupported_document',
      'scanned_document',
      'encrypted_document',
      'unreadable_document',
      'empty_document',
      'document_too_large',
      'rate_limited',
      'service_unavailable',
    ],
  },
  getCvPdf: {
    method: 'GET',
    path: '/me/cv/pdf',
    summary: "Get one's own CV as a PDF, with a QR code to the live CV",
    access: 'seeker',
    query: exportQuerySchema,
    download: { contentType: 'application/pdf' },
    errors: ['rate_limited'],
  },
  getCvJsonResume: {
    method: 'GET',
    path: '/me/cv/json-resume',
    summary: "Get one's own CV as a JSON Resume file",
    access: 'seeker',
    query: exportQuerySchema,
    download: { contentType: 'application/json' },
  },
} as const satisfies Record<string, Endpoint>;
