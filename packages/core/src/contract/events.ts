import * as z from 'zod';
import { SECOND_MS } from '../durations';
import { memberRoleSchema, messageSchema } from './chat';

/**
 * The WebSocket's path. A browser is authenticated by its cookie, and any other client sends
 * `authenticate` as its first frame. Events follow `ready`. They can be lost, repeated or
 * reordered, so clients fetch after `ready`, `resync` and any gap in `seq`.
 */
export const EVENTS_PATH = '/events';

/** The server sends `ping` at this interval, and drops a client that sent no `pong` by the next. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** A client reconnects, with backoff, after every close code except `sessionEnded`. */
export const CLOSE_CODES = {
  invalidFrame: 4400,
  sessionEnded: 4401,
  authenticationTimeout: 4408,
  tooManySockets: 4409,
  frameRateExceeded: 4429,
} as const;

const heartbeatSchemas = [
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('pong') }),
] as const;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  ...heartbeatSchemas,
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Clients ignore a frame that does not parse, so that the server can add event types. */
export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  // Events may have been lost while the socket stayed open.
  z.object({ type: z.literal('resync') }),
  ...heartbeatSchemas,
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({
    type: z.literal('message.read'),
    conversation_id: z.string(),
    reader_role: memberRoleSchema,
    seq: z.int(),
  }),
  // The conversation was created, closed, hidden or restored.
  z.object({ type: z.literal('conversation.changed'), conversation_id: z.string() }),
  // The offer was received, or something that the recipient sees of it has changed.
  z.object({ type: z.literal('offer.changed'), offer_id: z.string() }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
