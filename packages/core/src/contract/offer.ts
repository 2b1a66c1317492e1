import * as z from 'zod';
import { parseSalaryAmount } from '../validation/amount';
import { rejectField } from '../validation/field-errors';
import { amountInputSchema, catalogIdSchema, uuidSchema } from '../validation/primitives';
import { createTextSchema } from '../validation/text';
import { candidateSummarySchema } from './candidates';
import { OFFER_LIMITS } from './constants';
import { createListSchema, cursorSchema, type Endpoint } from './endpoint';
import { resolvedPeriodSchema } from './period';
import { recruiterProfileSchema } from './recruiter';

export { OFFER_LIMITS };

const invitationSchema = z.object({
  status: z
    .enum(['pending', 'accepted', 'declined', 'withdrawn', 'cancelled'])
    .describe('withdrawn: the seeker gave up an accepted place. cancelled: by the recruiter.'),
  conversation_id: z.string(),
  is_confirmed_by_recruiter: z.boolean().describe('That the shift was worked'),
  is_confirmed_by_seeker: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const offerSchema = z
  .object({
    id: z.string(),
    status: z
      .enum(['open', 'filled', 'expired', 'cancelled'])
      .describe('expired: places were still free at expires_at. Accepted places stand.'),
    recruiter: z
      .object({ id: z.string(), ...recruiterProfileSchema.shape })
      .nullable()
      .describe('Null once that account is deleted'),
    activity_id: z.int(),
    city_id: z.int(),
    ...resolvedPeriodSchema.shape,
    has_ended: z.boolean(),
    hourly_rate: z.number().describe('Gross'),
    address: z.string(),
    note: z.string(),
    places: z.int(),
    accepted_count: z.int(),
    invitation: invitationSchema.nullable().describe("A seeker's own; null for the recruiter"),
    invitees: z
      .array(invitationSchema.extend({ candidate: candidateSummarySchema }))
      .describe('Empty for a seeker'),
    expires_at: z.iso.datetime(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

const hourlyRateSchema = amountInputSchema.transform((input, context) => {
  if (String(input).trim() === '') return rejectField(context, { code: 'required' });
  const limit = OFFER_LIMITS.maxHourlyRate;
  const result = parseSalaryAmount(input, 'hour');
  const isTooLarge = result.error ? result.error.code === 'too_large' : result.amount > limit;
  if (isTooLarge) return rejectField(context, { code: 'too_large', limit });
  return result.error ? rejectField(context, result.error) : result.amount;
});

const candidateIdsSchema = z.array(uuidSchema).min(1).max(OFFER_LIMITS.inviteeCount);

const offerInputSchema = z.object({
  client_id: uuidSchema.optional().describe('Repeating it returns the original offer'),
  activity_id: catalogIdSchema,
  city_id: catalogIdSchema,
  starts_at: z.iso.datetime({ offset: true }).describe('GET /period converts from local time'),
  ends_at: z.iso.datetime({ offset: true }),
  hourly_rate: hourlyRateSchema,
  address: createTextSchema({ minLength: 1, maxLength: OFFER_LIMITS.addressLength }),
  note: createTextSchema({ maxLength: OFFER_LIMITS.noteLength, isMultiline: true }).nullish(),
  places: z.int().min(1).max(OFFER_LIMITS.places),
  candidate_ids: candidateIdsSchema,
});
export type OfferInput = z.output<typeof offerInputSchema>;

const offerListQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming').describe('A shift is past once it ends'),
  cursor: cursorSchema.optional(),
});
export type OfferListQuery = z.output<typeof offerListQuerySchema>;

const params = z.object({ id: uuidSchema });
const inviteeParams = params.extend({ candidate_id: uuidSchema });

/**
 * `candidate_unavailable` has a field `candidate_ids.<index>` for each such candidate. The two
 * limits give the remaining count as the `limit` of the field `candidate_ids`.
 */
const INVITATION_ERRORS = [
  'candidate_unavailable',
  'thread_limit_reached',
  'rate_limited',
] as const;

export const offerEndpoints = {
  createOffer: {
    method: 'POST',
    path: '/offers',
    summary: 'Send a shift offer to every one of candidate_ids, or to none',
    access: 'recruiter',
    body: offerInputSchema,
    response: offerSchema,
    errors: ['profile_required', ...INVITATION_ERRORS],
  },
  listOffers: {
    method: 'GET',
    path: '/offers',
    summary:
      "List one's offers: upcoming by earliest start, past by latest. " +
      "A seeker's upcoming list omits what they declined, and their past list holds accepted shifts only.",
    access: 'user',
    query: offerListQuerySchema,
    response: createListSchema(offerSchema),
  },
  getOffer: {
    method: 'GET',
    path: '/offers/:id',
    summary: 'Get an offer that one sent or received',
    access: 'user',
    params,
    response: offerSchema,
    errors: ['not_found'],
  },
  getCalendarFile: {
    method: 'GET',
    path: '/offers/:id/calendar',
    summary: 'Get the shift as an iCalendar file',
    access: 'user',
    params,
    download: { contentType: 'text/calendar; charset=utf-8' },
    errors: ['not_found'],
  },
  acceptOffer: {
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Take a free place, also after declining. Repeating it changes nothing.',
    access: 'seeker',
    params,
    response: offerSchema,
    errors: ['not_found', 'offer_full', 'offer_closed', 'shift_conflict', 'rate_limited'],
  },
  declineOffer: {
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Decline an offer, or cancel an accepted place. Repeating it changes nothing.',
    access: 'seeker',
    params,
    response: offerSchema,
    errors: ['not_found', 'offer_closed'],
  },
  confirmOwnShift: {
    method: 'POST',
    path: '/offers/:id/confirm',
    summary: 'Confirm that one worked the shift',
    access: 'seeker',
    params,
    response: offerSchema,
    errors: ['not_found', 'offer_closed', 'shift_not_ended'],
  },
  cancelOffer: {
    method: 'POST',
    path: '/offers/:id/cancel',
    summary: 'Cancel the offer for everyone',
    access: 'recruiter',
    params,
    response: offerSchema,
    errors: ['not_found', 'offer_closed'],
  },
  inviteCandidates: {
    method: 'POST',
    path: '/offers/:id/invitees',
    summary: 'Invite more people. Current invitees are skipped, unless their status is cancelled.',
    access: 'recruiter',
    params,
    body: z.object({ candidate_ids: candidateIdsSchema }),
    response: offerSchema,
    errors: ['not_found', 'offer_full', 'offer_closed', 'list_full', ...INVITATION_ERRORS],
  },
  cancelInvitation: {
    method: 'POST',
    path: '/offers/:id/invitees/:candidate_id/cancel',
    summary: 'Cancel the offer for one person. Their place reopens.',
    access: 'recruiter',
    params: inviteeParams,
    response: offerSchema,
    errors: ['not_found', 'offer_closed'],
  },
  confirmInviteeShift: {
    method: 'POST',
    path: '/offers/:id/invitees/:candidate_id/confirm',
    summary: 'Confirm that a person worked the shift',
    access: 'recruiter',
    params: inviteeParams,
    response: offerSchema,
    errors: ['not_found', 'offer_closed', 'shift_not_ended'],
  },
} as const satisfies Record<string, Endpoint>;
