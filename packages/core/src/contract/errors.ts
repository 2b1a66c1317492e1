import * as z from 'zod';
import { fieldErrorSchema } from '../validation/field-errors';

/** Messages are for API clients. The app translates each code for its users. */
export const ERRORS = {
  validation_failed: { status: 400, message: 'The input is invalid; see fields.' },
  malformed_request: { status: 400, message: 'The request could not be parsed.' },
  invalid_code: { status: 400, message: 'Code invalid or expired' },
  role_required: { status: 400, message: 'role is required for a new account.' },
  invalid_photo: { status: 400, message: 'The body is not a readable JPEG, PNG or WebP image.' },
  unauthenticated: { status: 401, message: 'A valid session token is required.' },
  forbidden: { status: 403, message: "The account's role may not call this endpoint." },
  untrusted_origin: { status: 403, message: 'The Origin header is not the origin of this app.' },
  not_found: { status: 404, message: 'The resource does not exist or is not visible.' },
  revision_conflict: { status: 409, message: 'The section has changed since base_revision.' },
  payload_too_large: { status: 413, message: "The body exceeds this endpoint's size limit." },
  photo_too_large: { status: 413, message: 'The image exceeds 50 million pixels.' },
  unsupported_media_type: { status: 415, message: 'Content-Type is not supported here.' },
  rate_limited: { status: 429, message: 'A rate limit was reached; see Retry-After.' },
  thread_limit_reached: { status: 429, message: 'The daily limit of new threads was reached.' },
  phone_limit_reached: { status: 429, message: 'The daily limit of phone reveals was reached.' },
  profile_required: { status: 403, message: 'A recruiter profile is required first.' },
  conversation_closed: { status: 409, message: 'The conversation accepts no more messages.' },
  list_full: { status: 409, message: 'The list has reached its maximum item count.' },
  unsupported_document: { status: 415, message: 'The body is not PDF, DOCX, text or JSON Resume.' },
  scanned_document: { status: 422, message: 'The document holds images but no text.' },
  encrypted_document: { status: 422, message: 'The document is protected by a password.' },
  unreadable_document: { status: 422, message: 'The document is damaged.' },
  empty_document: { status: 422, message: 'The document holds no text.' },
  document_too_large: { status: 413, message: 'The document exceeds a parsing limit.' },
  offer_full: { status: 409, message: 'Every place of the offer is taken.' },
  offer_closed: { status: 409, message: "The offer's state does not allow this action." },
  shift_conflict: { status: 409, message: 'The period overlaps an accepted shift.' },
  shift_not_ended: { status: 409, message: 'The shift can be confirmed only after ends_at.' },
  candidate_unavailable: {
    status: 409,
    message: 'A candidate in candidate_ids cannot be contacted; see fields.',
  },
  account_suspended: { status: 403, message: 'The account is suspended.' },
  email_taken: { status: 409, message: 'Another account has this email.' },
  internal_error: { status: 500, message: 'The server failed to handle the request.' },
  service_unavailable: { status: 503, message: 'A dependency is unavailable; retry later.' },
} as const;
export type ErrorCode = keyof typeof ERRORS;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), fieldErrorSchema).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
