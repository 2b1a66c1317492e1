import * as z from 'zod';
import { createTextSchema } from '../validation/text';
import type { Endpoint } from './endpoint';

export const BUSINESS_TYPES = [
  'store',
  'restaurant',
  'shop',
  'company',
  'agency',
  'other',
] as const;

export const recruiterProfileSchema = z
  .object({
    company_name: z.string(),
    business_type: z.enum(BUSINESS_TYPES),
    contact_name: z.string(),
    is_verified: z.boolean().describe('Set by staff'),
  })
  .meta({ id: 'RecruiterProfile' });
export type RecruiterProfile = z.infer<typeof recruiterProfileSchema>;
export type RecruiterProfileInput = Omit<RecruiterProfile, 'is_verified'>;

export const recruiterEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/me/recruiter-profile',
    summary: "Get one's own profile, or not_found before the first save",
    access: 'recruiter',
    response: recruiterProfileSchema,
    errors: ['not_found'],
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/recruiter-profile',
    summary: 'Replace the profile that candidates see',
    access: 'recruiter',
    body: z.object({
      company_name: createTextSchema({ minLength: 2, maxLength: 80 }),
      business_type: z.enum(BUSINESS_TYPES),
      contact_name: createTextSchema({ minLength: 1, maxLength: 80 }),
    }),
    response: recruiterProfileSchema,
  },
} as const satisfies Record<string, Endpoint>;
