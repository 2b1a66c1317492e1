import * as z from 'zod';
import { XP_RULE_KEYS } from '../cv/xp';
import { createListSchema, type Endpoint } from './endpoint';

export const xpEndpoints = {
  listXpRules: {
    method: 'GET',
    path: '/xp-rules',
    summary: 'List the points that each section and reward earns',
    access: 'public',
    response: createListSchema(z.object({ key: z.enum(XP_RULE_KEYS), points: z.int() })),
  },
} as const satisfies Record<string, Endpoint>;
