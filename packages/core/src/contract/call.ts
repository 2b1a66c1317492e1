import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import type { Endpoint } from './endpoint';

/** Distinct candidates in any 24 hours. */
export const MAX_PHONE_REVEALS_PER_DAY = 30;

export const callEndpoints = {
  revealPhone: {
    method: 'GET',
    path: '/candidates/:id/phone',
    summary: "Get a candidate's phone number, if can_call is true. The reveal is recorded.",
    access: 'recruiter',
    params: z.object({ id: uuidSchema }),
    response: z.object({
      phone: z.string().describe('E.164'),
      formatted_phone: z.string().describe('For display, such as 06 12 34 56 78'),
    }),
    errors: ['not_found', 'phone_limit_reached'],
  },
} as const satisfies Record<string, Endpoint>;
