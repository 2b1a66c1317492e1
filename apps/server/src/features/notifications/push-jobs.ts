import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import { type NotNull, sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import { splitIntoChunks } from '../../lib/chunks';
import type { Job } from '../../lib/jobs';
import {
  MAX_PUSH_MESSAGES_PER_REQUEST,
  MAX_RECEIPT_IDS_PER_REQUEST,
  type PushMessage,
  type PushTicket,
} from '../../lib/ports';
import type { Services } from '../../lib/services';
import { listActiveDevices } from './devices';
import { defineDeliveryJob, type PendingNotification } from './pending-notifications';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** In code points. Keeps a push well under the service's limit of 4,096 bytes. */
const MAX_TEXT_LENGTH = 200;

function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

/** Deletes the unregistered tokens, and stores the receipt ids of the accepted pushes. */
async function handleTickets(
  { db, clock, logger }: Services,
  messages: PushMessage[],
  tickets: PushTicket[],
): Promise<void> {
  const receipts: { push_token: string; id: string }[] = [];
  for (const [index, { to: push_token }] of messages.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'accepted') receipts.push({ push_token, id: ticket.receiptId });
    if (ticket?.status === 'failed') logger.warn({ errorCode: ticket.errorCode }, 'push dropped');
    if (ticket?.status === 'unregistered') {
      await db.deleteFrom('devices').where('push_token', '=', push_token).execute();
    }
  }
  if (receipts.length === 0) return;

  // One receipt is enough for a device, and waiting for another batch's lock could deadlock.
  await sql`
    update devices set
      receipt_id = receipt.id,
      receipt_due_at = ${addMilliseconds(clock.now(), RECEIPT_DELAY_MS)}
    from json_to_recordset(${JSON.stringify(receipts)}) as receipt (push_token text, id text)
    where session_id = (
      select session_id from devices
      where push_token = receipt.push_token and receipt_id is null
      for no key update skip locked
    )`.execute(db);
}

/** Sends each notification to its user's devices. */
export async function sendPushes(
  services: Services,
  notifications: Pick<PendingNotification, 'user_id' | 'title' | 'body' | 'data'>[],
): Promise<void> {
  const userIds = notifications.map((notification) => notification.user_id);
  const devices = await listActiveDevices(services, userIds);
  const messages = notifications.flatMap(({ user_id, title, body, data }) => {
    const content = { title: truncateText(title), body: truncateText(body), data };
    return devices
      .filter((device) => device.user_id === user_id)
      .map((device) => ({ to: device.push_token, ...content }));
  });

  for (const chunk of splitIntoChunks(messages, MAX_PUSH_MESSAGES_PER_REQUEST)) {
    // A failed push is not retried: it may have arrived, and a late one has no value.
    const tickets = await services.push.sendPushMessages(chunk).catch((err: unknown) => {
      services.logger.warn({ err }, 'push dropped');
      return [];
    });
    await handleTickets(services, chunk, tickets);
  }
}

export const sendPushJob = defineDeliveryJob(
  { name: 'send_push', batchSize: MAX_PUSH_MESSAGES_PER_REQUEST },
  sendPushes,
);

/** Returns the number of receipts checked. */
async function checkReceiptBatch({ db, push, clock }: Services): Promise<number> {
  const devices = await db
    .selectFrom('devices')
    .select(['push_token', 'receipt_id'])
    .where('receipt_due_at', '<=', clock.now())
    .$narrowType<{ receipt_id: NotNull }>()
    .limit(MAX_RECEIPT_IDS_PER_REQUEST)
    .execute();
  if (devices.length === 0) return 0;

  const receiptIds = devices.map((device) => device.receipt_id);
  const pushTokens = devices.map((device) => device.push_token);
  const unregisteredIds = await push.findUnregisteredReceiptIds(receiptIds);
  await db
    .deleteFrom('devices')
    .where(isAnyOf('push_token', pushTokens))
    .where(isAnyOf('receipt_id', unregisteredIds))
    .execute();
  await db
    .updateTable('devices')
    .set({ receipt_id: null, receipt_due_at: null })
    .where(isAnyOf('push_token', pushTokens))
    .execute();
  return devices.length;
}

export const checkPushReceiptsJob: Job = {
  name: 'check_push_receipts',
  schedule: '*/5 * * * *',
  // The next occurrence retries.
  maxAttempts: 1,
  async run(services) {
    let receiptCount: number;
    do {
      receiptCount = await checkReceiptBatch(services);
    } while (receiptCount === MAX_RECEIPT_IDS_PER_REQUEST);
  },
};
