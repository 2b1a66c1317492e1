import { PUSH_CHANNEL_ID } from '@onhand/core/contract/device';
import { SECOND_MS } from '@onhand/core/durations';
import * as z from 'zod';
import { splitIntoChunks } from '../lib/chunks';
import type { PushMessage, PushSender, PushTicket } from '../lib/ports';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).optional(),
});
const successSchema = z.object({ status: z.literal('ok') });
const ticketSchema = z.union([successSchema.extend({ id: z.string() }), failureSchema]);
const receiptSchema = z.union([successSchema, failureSchema]);
const ticketsResponseSchema = z.object({ data: z.array(ticketSchema) });
const receiptsResponseSchema = z.object({ data: z.record(z.string(), receiptSchema) });

interface ExpoPushOptions {
  /** The URL of the `send` endpoint. `getReceipts` is resolved next to it. */
  pushUrl: string;
  accessToken?: string;
  timeoutMs?: number;
}

/** Status 400: the service sent none of the request's messages. */
class InvalidRequestError extends Error {}

function isUnregistered(result: z.infer<typeof receiptSchema>): boolean {
  return result.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

function toPushTicket(ticket: z.infer<typeof ticketSchema>): PushTicket {
  if (ticket.status === 'ok') return { status: 'accepted', receiptId: ticket.id };
  if (isUnregistered(ticket)) return { status: 'unregistered' };
  return { status: 'failed', errorCode: ticket.details?.error ?? 'Unknown' };
}

export function createExpoPushSender({
  pushUrl,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ExpoPushOptions): PushSender {
  async function postJson(url: URL, body: unknown): Promise<unknown> {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();
    // The body stays out of the error because it can quote push tokens.
    await response.body?.cancel();
    const message = `The push service at PUSH_URL answered with status ${response.status}.`;
    throw response.status === 400 ? new InvalidRequestError(message) : new Error(message);
  }

  async function postMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    const options = { priority: 'high', sound: 'default', channelId: PUSH_CHANNEL_ID };
    const body = messages.map((message) => ({ ...message, ...options }));
    const response = await postJson(new URL(pushUrl), body);
    return ticketsResponseSchema.parse(response).data.map(toPushTicket);
  }

  /** One token of another Expo project invalidates a whole request, so its halves are sent again. */
  async function sendPushMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return await postMessages(messages);
    } catch (error) {
      if (!(error instanceof InvalidRequestError)) throw error;
    }
    if (messages.length === 1) return [{ status: 'failed', errorCode: 'InvalidRequest' }];

    const tickets: PushTicket[] = [];
    for (const half of splitIntoChunks(messages, Math.ceil(messages.length / 2))) {
      tickets.push(...(await sendPushMessages(half)));
    }
    return tickets;
  }

  return {
    sendPushMessages,

    async findUnregisteredReceiptIds(receiptIds) {
      const response = await postJson(new URL('getReceipts', pushUrl), { ids: receiptIds });
      return Object.entries(receiptsResponseSchema.parse(response).data)
        .filter(([, receipt]) => isUnregistered(receipt))
        .map(([receiptId]) => receiptId);
    },
  };
}
