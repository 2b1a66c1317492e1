import * as z from 'zod';
import type { Endpoint } from './endpoint';

export const healthEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    errors: ['service_unavailable'],
  },
} as const satisfies Record<string, Endpoint>;
