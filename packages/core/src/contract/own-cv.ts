import * as z from 'zod';
import { CV_SECTIONS, cvContentSchema } from '../cv/content';
import { CV_LIMITS } from '../cv/limits';
import type { Endpoint } from './endpoint';

export const IDLE_DAYS = { reminder: 10, switchOff: 14 } as const;

export const ownCvSchema = cvContentSchema
  .extend({
    id: z.string(),
    photo_url: z.string().nullable().describe('Relative to the API origin'),
    is_available: z.boolean(),
    is_off_for_idleness: z
      .boolean()
      .describe('The server switched availability off. Moving the switch clears it.'),
    is_visible: z.boolean(),
    xp: z.int(),
    completion_pct: z.int(),
    last_active_at: z.iso.datetime(),
    streak: z.object({
      day_count: z.int(),
      days_to_reward: z.int().nullable().describe('Null once every streak reward is earned'),
    }),
    revisions: z.record(z.enum(CV_SECTIONS), z.int()),
  })
  .meta({ id: 'OwnCv' });
export type OwnCv = z.infer<typeof ownCvSchema>;

export const ownCvEndpoints = {
  getOwnCv: {
    method: 'GET',
    path: '/me/cv',
    summary: "Get one's own CV",
    access: 'seeker',
    response: ownCvSchema,
  },
  setAvailability: {
    method: 'PUT',
    path: '/me/availability',
    summary: 'Switch availability on or off',
    access: 'seeker',
    body: z.object({ is_available: z.boolean() }),
    response: ownCvSchema,
  },
  recordAppUse: {
    method: 'POST',
    path: '/me/app-use',
    summary: 'Report foreground use, which moves last_active_at and the streak',
    access: 'seeker',
    response: ownCvSchema,
  },
  uploadPhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the photo with a JPEG, PNG or WebP image',
    access: 'seeker',
    upload: { maxBytes: CV_LIMITS.photoBytes },
    response: ownCvSchema,
    errors: ['invalid_photo', 'photo_too_large', 'rate_limited'],
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove the photo',
    access: 'seeker',
    response: ownCvSchema,
  },
} as const satisfies Record<string, Endpoint>;
