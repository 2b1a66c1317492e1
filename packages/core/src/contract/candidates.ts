import * as z from 'zod';
import { cvContentSchema } from '../cv/content';
import { uuidSchema } from '../validation/primitives';
import type { Endpoint } from './endpoint';

const publicCvSchema = cvContentSchema
  .omit({ phone: true, allow_phone: true })
  .extend({
    id: z.string(),
    photo_url: z.string().nullable(),
    xp: z.int(),
    is_available: z.boolean(),
    last_active_at: z.iso.datetime(),
    can_call: z.boolean(),
    verified_shift_count: z.int().describe('Shifts that verified businesses confirmed as worked'),
  })
  .meta({ id: 'PublicCv' });
export type PublicCv = z.infer<typeof publicCvSchema>;

/** What a recruiter sees of a candidate in their own lists, even while the CV is hidden. */
export const candidateSummarySchema = z
  .object({
    id: z.string(),
    first_name: z.string(),
    is_available: z.boolean().describe('The CV is in the stacks, so an offer can be sent'),
    can_view_cv: z.boolean(),
    can_call: z.boolean(),
    photo_url: z.string().nullable().describe('A thumbnail; null unless can_view_cv'),
    main_activity_id: z.int().nullable().describe('Null unless can_view_cv'),
  })
  .meta({ id: 'CandidateSummary' });
export type CandidateSummary = z.infer<typeof candidateSummarySchema>;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const candidateEndpoints = {
  getPublicCv: {
    method: 'GET',
    path: '/candidates/:id',
    summary: 'Get a CV, with phone numbers and emails masked in its text',
    access: 'optional',
    params: z.object({ id: uuidSchema }),
    response: publicCvSchema,
    errors: ['not_found'],
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'Get a photo',
    access: 'public',
    params: z.object({ id: uuidSchema }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    download: { contentType: 'image/webp' },
    errors: ['not_found'],
  },
} as const satisfies Record<string, Endpoint>;
