import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import { createListSchema, type Endpoint } from './endpoint';

export const MAX_BLOCK_COUNT = 1000;

const blockSchema = z.object({
  user_id: z.string(),
  name: z
    .string()
    .nullable()
    .describe('First name or company name; empty if it is hidden, null for a deleted account'),
  created_at: z.iso.datetime(),
});
export type Block = z.infer<typeof blockSchema>;

const params = z.object({ user_id: uuidSchema });

export const blockEndpoints = {
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List every user that one has blocked, newest first',
    access: 'user',
    response: createListSchema(blockSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/me/blocks/:user_id',
    summary: 'Hide the conversation with a user, and stop all contact both ways',
    access: 'user',
    params,
    errors: ['not_found', 'list_full', 'rate_limited'],
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:user_id',
    summary: "Remove one's own block of a user",
    access: 'user',
    params,
  },
} as const satisfies Record<string, Endpoint>;
