import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import { createQueryNumberSchema } from '../validation/query';
import { createTextSchema } from '../validation/text';
import { candidateSummarySchema } from './candidates';
import { createListSchema, cursorSchema, type Endpoint, ROLES } from './endpoint';
import { recruiterProfileSchema } from './recruiter';

export const CHAT_LIMITS = {
  messageLength: 2000,
  messagesPerMinute: 60,
  newThreadsPerDay: 30,
  conversationPageSize: 30,
  messagePageSize: 50,
} as const;

/** The two members of a conversation always have different roles, so a role identifies one. */
export const memberRoleSchema = z.enum([...ROLES, 'support']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export function getHireConversationId(recruiterId: string, candidateId: string): string {
  return `hire-${recruiterId}-${candidateId}`;
}

export function getSupportConversationId(userId: string): string {
  return `support-${userId}`;
}

export const messageSchema = z
  .object({
    conversation_id: z.string(),
    seq: z.int().describe('Starts at 1 and has no gaps within a conversation'),
    client_id: z.string(),
    sender_role: memberRoleSchema,
    kind: z.enum(['text', 'offer']),
    text: z.string().describe("For an offer, a one-line summary in the sender's language"),
    offer_id: z.string().optional().describe('Present when kind is offer'),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

const counterpartSchema = z.discriminatedUnion('role', [
  z.object({
    role: z.literal('seeker'),
    ...candidateSummarySchema.omit({ is_available: true, can_call: true }).shape,
  }),
  z.object({ role: z.literal('recruiter'), id: z.string(), ...recruiterProfileSchema.shape }),
  z.object({ role: z.literal('support') }),
]);

const conversationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['hire', 'support']),
    counterpart: counterpartSchema.nullable().describe('Null once that account is deleted'),
    can_call: z.boolean(),
    is_closed: z.boolean().describe('The counterpart deleted their account or blocked the caller'),
    last_message: messageSchema.nullable(),
    read_seq: z.int(),
    counterpart_read_seq: z.int(),
    unread_count: z.int(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

const seqSchema = z.int32().min(0);
export const conversationIdSchema = z.string().regex(/^[\w-]{1,100}$/);
const params = z.object({ id: conversationIdSchema });

const messageRangeSchema = z
  .object({
    after_seq: createQueryNumberSchema(seqSchema).optional(),
    before_seq: createQueryNumberSchema(seqSchema).optional(),
  })
  .refine((range) => range.after_seq === undefined || range.before_seq === undefined, {
    path: ['before_seq'],
  });
export type MessageRange = z.output<typeof messageRangeSchema>;

export const chatEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "List one's conversations, latest activity first",
    access: 'user',
    query: z.object({ cursor: cursorSchema.optional() }),
    response: createListSchema(conversationSchema),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Create a conversation, or return the existing one. Only recruiters open kind hire.',
    access: 'user',
    body: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('hire'), candidate_id: uuidSchema }),
      z.object({ kind: z.literal('support') }),
    ]),
    response: conversationSchema,
    errors: [
      'forbidden',
      'profile_required',
      'not_found',
      'conversation_closed',
      'thread_limit_reached',
    ],
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Get a conversation',
    access: 'user',
    params,
    response: conversationSchema,
    errors: ['not_found'],
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary:
      'List messages in ascending seq: after after_seq, before before_seq, or else the latest. ' +
      'next_cursor is the next after_seq when that was given, or else the next before_seq.',
    access: 'user',
    params,
    query: messageRangeSchema,
    response: createListSchema(messageSchema),
    errors: ['not_found'],
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message. Repeating a client_id returns the original message.',
    access: 'user',
    params,
    body: z.object({
      client_id: uuidSchema,
      text: createTextSchema({
        minLength: 1,
        maxLength: CHAT_LIMITS.messageLength,
        isMultiline: true,
      }),
    }),
    response: messageSchema,
    errors: ['not_found', 'conversation_closed', 'rate_limited'],
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages up to seq as read. The position never moves back.',
    access: 'user',
    params,
    body: z.object({ seq: seqSchema }),
    errors: ['not_found'],
  },
  getUnreadCount: {
    method: 'GET',
    path: '/me/unread-count',
    summary: 'Count the unread messages of all listed conversations',
    access: 'user',
    response: z.object({ unread_count: z.int() }),
  },
} as const satisfies Record<string, Endpoint>;
