import * as z from 'zod';
import { companyNumberSchema, websiteSchema } from '../validation/company';
import type { Endpoint } from './endpoint';

const verificationRequestSchema = z
  .object({
    status: z.enum(['pending', 'approved', 'rejected']),
    company_name: z.string(),
    company_number: z.string(),
    website: z.string(),
    rejection_reason: z.string().nullable(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'VerificationRequest' });
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const verificationEndpoints = {
  getVerificationRequest: {
    method: 'GET',
    path: '/me/verification',
    summary: "Get one's latest request. Renaming the business deletes it.",
    access: 'recruiter',
    response: verificationRequestSchema,
    errors: ['not_found'],
  },
  requestVerification: {
    method: 'PUT',
    path: '/me/verification',
    summary: 'Ask staff to verify the business. Replaces any request but an approved one.',
    access: 'recruiter',
    body: z.object({
      company_number: companyNumberSchema.describe('In France, a SIREN or a SIRET'),
      website: websiteSchema.describe('An http(s) address; https is assumed without a scheme'),
    }),
    response: verificationRequestSchema,
    errors: ['profile_required', 'rate_limited'],
  },
} as const satisfies Record<string, Endpoint>;
