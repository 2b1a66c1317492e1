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
  })
  .meta({ id: 'PublicCv' });
export type PublicCv = z.infer<typeof publicCvSchema>;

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
