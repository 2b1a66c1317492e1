import * as z from 'zod';
import { XP_RULE_KEYS } from '../cv/xp';
import { candidateEndpoints } from './candidates';
import { createListSchema, type Endpoint } from './endpoint';

/** The number of days that the view counts cover, today included. */
export const VIEW_DAY_COUNT = 7;
export const MAX_LISTED_REVEAL_COUNT = 100;

/** `bonus` is any reward that the team granted. */
export const XP_SOURCES = [...XP_RULE_KEYS, 'bonus'] as const;
export type XpSource = (typeof XP_SOURCES)[number];

const dailyViewsSchema = z.object({
  date: z.iso.date().describe("Local to the seeker's first city"),
  view_count: z.int().describe('Each account and network address counts once a day'),
});
export type DailyViews = z.infer<typeof dailyViewsSchema>;

const phoneRevealSchema = z.object({
  recruiter_id: z.string(),
  company_name: z.string().nullable().describe('Null for a recruiter without a profile'),
  is_verified: z.boolean(),
  revealed_at: z.iso.datetime().describe('The latest reveal to this recruiter'),
});
export type PhoneReveal = z.infer<typeof phoneRevealSchema>;

const heldXpSchema = z.object({ source: z.enum(XP_SOURCES), points: z.int() });
export type HeldXp = z.infer<typeof heldXpSchema>;

export const insightEndpoints = {
  getCvPreview: {
    method: 'GET',
    path: '/me/cv/preview',
    summary: "Get one's own CV as recruiters read it, also while it is hidden",
    access: 'seeker',
    response: candidateEndpoints.getPublicCv.response,
  },
  listDailyViews: {
    method: 'GET',
    path: '/me/cv/views',
    summary: `Count the views of one's CV on each of the last ${VIEW_DAY_COUNT} days, oldest first`,
    access: 'seeker',
    response: createListSchema(dailyViewsSchema),
  },
  listPhoneReveals: {
    method: 'GET',
    path: '/me/phone-reveals',
    summary: `List the last ${MAX_LISTED_REVEAL_COUNT} recruiters who were given one's phone number`,
    access: 'seeker',
    response: createListSchema(phoneRevealSchema),
  },
  listHeldXp: {
    method: 'GET',
    path: '/me/xp',
    summary: 'List the points that one holds from each source',
    access: 'seeker',
    response: createListSchema(heldXpSchema),
  },
} as const satisfies Record<string, Endpoint>;
